import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice.js';
import { useCatalogue } from '../../context/StoresContext.js';
import { EventSummary } from '../watch/EventSummary.js';
import { SuccessorLink } from './TableLink.js';

function EventNotice({ events, ...noticeProps }) {
  if (events.length === 0) return null;
  return (
    <Notice {...noticeProps}>
      {events.map((event) => (
        <EventSummary key={event.id} event={event} />
      ))}
    </Notice>
  );
}

function RepealNotice({ table }) {
  const { status, repealedOn } = table;
  const { t } = useTranslation();

  return (
    <Notice
      tone="primary"
      title={repealedOn ? t(`event.${status}`, { date: repealedOn }) : t(`status.${status}`)}
      message={t('table.repealedMessage')}
    >
      <SuccessorLink table={table} />
    </Notice>
  );
}

/** Says whether the text below is the law in force, and what has changed. */
export function StatusBanner({ tableId, unseenEvents }) {
  const { t } = useTranslation();
  const { getTable, getStatus, getPendingEvents, getTextDate } = useCatalogue();
  const table = getTable(tableId);
  const pendingEvents = getPendingEvents(tableId);
  if (!table) {
    return (
      <>
        <Notice message={t('table.missingMessage')} />
        <EventNotice tone="muted" events={pendingEvents} />
      </>
    );
  }
  const date = getTextDate(tableId);
  return (
    <>
      {getStatus(tableId) === 'in_force' && (
        <Notice tone="muted" icon="check-circle-outline" message={t('table.inForce', { date })} />
      )}
      {table.status !== 'in_force' && <RepealNotice table={table} />}
      <EventNotice
        events={pendingEvents}
        title={t('table.olderTextTitle')}
        message={t('table.olderTextMessage', { date })}
      />
      <EventNotice
        tone="primary"
        icon="bell-ring-outline"
        events={unseenEvents.filter(({ id }) => !pendingEvents.some((event) => event.id === id))}
        title={t('table.changedSinceRead')}
      />
    </>
  );
}
