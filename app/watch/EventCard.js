import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText.js';
import { Badge } from '../../components/Badge.js';
import { TableCard } from '../../components/TableCard.js';
import { useCatalogue } from '../../context/StoresContext.js';
import { useOpenEvent } from '../hooks/useOpenEvent.js';
import { EventSummary } from './EventSummary.js';

export function EventCard({ event }) {
  const { t } = useTranslation();
  const table = useCatalogue().getTable(event.tableId);
  const openEvent = useOpenEvent();
  return (
    <TableCard
      testID={`event-${event.id}`}
      tableId={event.tableId}
      title={table?.title}
      badge={
        <Badge
          label={t(`eventKind.${event.kind}`)}
          tone={event.kind === 'amended' ? 'warning' : 'primary'}
        />
      }
      onPress={() => openEvent(event)}
    >
      <EventSummary event={event} />
      {!table && event.url && (
        <AppText variant="label" color="primary">
          {t('watch.notInstalled')}
        </AppText>
      )}
    </TableCard>
  );
}
