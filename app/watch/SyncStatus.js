import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Notice } from '../../components/Notice.js';
import { layout } from '../../constants/styles.js';
import { useAppStore, useCatalogue } from '../../context/StoresContext.js';

export function SyncStatus() {
  const { t } = useTranslation();
  const { meta } = useCatalogue();
  const { lastWatchSyncAt, failureCause } = useAppStore('watch');
  return (
    <View style={[layout.stack, layout.listItem]}>
      <View>
        <AppText variant="label">
          {t('watch.trackingSince', { date: meta.trackingStartDate })}
        </AppText>
        <AppText role="status" variant="small" color="muted">
          {lastWatchSyncAt
            ? t('watch.lastSynced', { date: lastWatchSyncAt })
            : t('watch.neverSynced')}
        </AppText>
      </View>
      {failureCause && (
        <Notice
          isAlert
          icon="cloud-off-outline"
          title={t(`cause.${failureCause}`)}
          message={t('watch.refreshFailed')}
        />
      )}
    </View>
  );
}
