import { useTranslation } from 'react-i18next';

import { CardGroup } from '../../components/Card.js';
import { ScrollScreen } from '../../components/layout/Screen.js';
import { Section } from '../../components/layout/Section.js';
import { ListRow } from '../../components/ListRow.js';
import { groupBy } from '../../lib/groupBy.js';
import { useLocalizedRecords } from '../hooks/useLocalizedRecords.js';

export function ActorsScreen({ navigation }) {
  const { t } = useTranslation();
  const actorsByKind = groupBy(useLocalizedRecords('actors'), (actor) => actor.kind);
  return (
    <ScrollScreen title={t('actors.title')} onBack={navigation.goBack}>
      {[...actorsByKind].map(([kind, actors]) => (
        <Section key={kind} title={t(`actorKind.${kind}`)}>
          <CardGroup>
            {actors.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                onPress={() => navigation.navigate('Actor', { actorId: id })}
              />
            ))}
          </CardGroup>
        </Section>
      ))}
    </ScrollScreen>
  );
}
