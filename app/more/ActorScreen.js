import { useTranslation } from 'react-i18next';

import { AppText, Heading } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ScrollScreen } from '../../components/layout/Screen.js';
import { Notice } from '../../components/Notice.js';
import { TableBadges } from '../../components/TableBadges.js';
import { useLocalizedRecords } from '../hooks/useLocalizedRecords.js';
import { useOpenExternalUrl } from '../hooks/useOpenExternalUrl.js';
import { Citation } from './Citation.js';

export function ActorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const openExternalUrl = useOpenExternalUrl();
  const actor = useLocalizedRecords('actors').find(({ id }) => id === route.params.actorId);
  // A content update can remove the actor while this screen is open.
  if (!actor) {
    return (
      <ScrollScreen title={t('actors.title')} onBack={navigation.goBack}>
        <Notice message={t('status.missing')} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen title={t(`actorKind.${actor.kind}`)} onBack={navigation.goBack}>
      <TableBadges scheme={actor.scheme} />
      <Heading variant="title">{actor.name}</Heading>
      <AppText>{actor.role}</AppText>
      {actor.url && (
        <Button
          role="link"
          mode="contained"
          icon="web"
          label={t('contacts.website')}
          onPress={() => openExternalUrl(actor.url)}
        />
      )}
      <Citation source={actor.source} />
    </ScrollScreen>
  );
}
