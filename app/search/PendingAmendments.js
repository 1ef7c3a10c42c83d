import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpandButton } from '../../components/ExpandButton.js';
import { Notice } from '../../components/Notice.js';
import { useCatalogue } from '../../context/StoresContext.js';
import { formatTableIds } from '../../lib/content/tableId.js';
import { EventCard } from '../watch/EventCard.js';

const MAX_EXPANDED_COUNT = 3;

/** The recent changes that match the query. With `isCompact`, they start collapsed to one line. */
export function PendingAmendments({ tableIds, isCompact }) {
  const { t } = useTranslation();
  const { getPendingEvents } = useCatalogue();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLongList = tableIds.length > MAX_EXPANDED_COUNT;
  const isCollapsible = isCompact || isLongList;
  const names = formatTableIds(tableIds.slice(0, MAX_EXPANDED_COUNT)) + (isLongList ? '…' : '');
  return (
    <>
      {isCollapsible ? (
        <ExpandButton
          mode="outlined"
          color="warning"
          label={t('notice.pending_amendment.compact', { names })}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      ) : (
        <Notice
          isAlert
          title={t('notice.pending_amendment.title')}
          message={t('notice.pending_amendment.message')}
        />
      )}
      {(isExpanded || !isCollapsible) &&
        tableIds
          .flatMap(getPendingEvents)
          .map((event) => <EventCard key={event.id} event={event} />)}
    </>
  );
}
