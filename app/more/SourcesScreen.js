import { useTranslation } from 'react-i18next';

import { AppText, Heading } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { ScrollScreen } from '../../components/layout/Screen.js';
import { Section } from '../../components/layout/Section.js';
import { Notice } from '../../components/Notice.js';
import { groupBy } from '../../lib/groupBy.js';
import { useLocalizedRecords } from '../hooks/useLocalizedRecords.js';
import { SourceLink } from '../table/SourceLink.js';
import { Citation } from './Citation.js';

function SourceCard({ source }) {
  const { title, usage, publisher, date, licence, url } = source;
  const { t } = useTranslation();
  return (
    <Card>
      <Heading level={3} variant="strong">
        {title}
      </Heading>
      <AppText variant="small">{usage}</AppText>
      <Citation source={{ label: publisher, date }} />
      {licence && (
        <AppText variant="caption" color="muted">
          {t('sources.licence', { licence })}
        </AppText>
      )}
      {url && <SourceLink isFrench={false} label={t('sources.open')} url={url} />}
    </Card>
  );
}

export function SourcesScreen({ navigation }) {
  const { t } = useTranslation();
  const sourcesByKind = groupBy(useLocalizedRecords('sources'), (source) => source.kind);
  return (
    <ScrollScreen title={t('sources.title')} onBack={navigation.goBack}>
      {[...sourcesByKind].map(([kind, sources]) => (
        <Section key={kind} title={t(`sources.${kind}`)}>
          {kind === 'vocabulary' && <Notice message={t('sources.modelLabelled')} />}
          {sources.map((source) => (
            <SourceCard key={source.id} source={source} />
          ))}
        </Section>
      ))}
      <AppText variant="caption" color="muted">
        {t('sources.typeface')}
      </AppText>
    </ScrollScreen>
  );
}
