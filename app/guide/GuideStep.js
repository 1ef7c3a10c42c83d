import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { BulletItem } from '../../components/BulletItem.js';
import { Card, CardGroup } from '../../components/Card.js';
import { Section } from '../../components/layout/Section.js';
import { ListRow } from '../../components/ListRow.js';
import { TableBadges } from '../../components/TableBadges.js';
import { layout } from '../../constants/styles.js';
import { useLocalizedRecords } from '../hooks/useLocalizedRecords.js';
import { SourceLink } from '../table/SourceLink.js';

export function GuideStep({ step }) {
  const { body, documents, timeLimits, references, lawAsOf, actorId, agriculturalActorId } = step;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actors = useLocalizedRecords('actors').filter(
    ({ id }) => id === actorId || id === agriculturalActorId,
  );
  return (
    <>
      {body.split('\n').map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      <Section title={t('guide.timeLimits')}>
        {timeLimits.map(({ scheme, duration, description }, index) => (
          <Card key={index}>
            <View style={[layout.wrapRow, layout.spaceBetween]}>
              <AppText variant="heading">{duration}</AppText>
              <TableBadges scheme={scheme} style={layout.shrink} />
            </View>
            <AppText variant="small">{description}</AppText>
          </Card>
        ))}
      </Section>
      <Section title={t('guide.documents')}>
        {documents.map((name) => (
          <BulletItem key={name}>{name}</BulletItem>
        ))}
      </Section>
      <Section title={t('guide.actors')}>
        <CardGroup>
          {actors.map(({ id, name, scheme }) => (
            <ListRow
              key={id}
              title={name}
              description={t(`scheme.${scheme}`)}
              onPress={() => navigation.navigate('Actor', { actorId: id })}
            />
          ))}
        </CardGroup>
      </Section>
      <Section title={t('guide.references')}>
        <AppText variant="small" color="muted">
          {t('guide.lawAsOf', { date: lawAsOf })}
        </AppText>
        <View>
          {references.map(({ label, url }) => (
            <SourceLink key={label} label={label} url={url} />
          ))}
        </View>
      </Section>
    </>
  );
}
