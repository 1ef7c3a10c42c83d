import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { localizeRecord } from '../../lib/content/localizeRecord.js';

/** The kind, date, summary and decree of a watch `event`. */
export function EventSummary({ event }) {
  const { t, i18n } = useTranslation();
  const { summary } = localizeRecord(event, i18n.language);
  return (
    <View>
      <AppText variant="label">{t(`event.${event.kind}`, { date: event.date })}</AppText>
      <AppText variant="small" isFrench={summary === event.summary}>
        {summary}
      </AppText>
      <AppText isFrench variant="caption" color="muted">
        {event.refLabel}
      </AppText>
    </View>
  );
}
