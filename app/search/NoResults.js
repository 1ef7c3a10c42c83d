import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState.js';

function getMessageKey({ schemeCounts, hiddenRepealedCount, notices }) {
  if (schemeCounts.all > 0) return 'search.noResults.otherScheme';
  if (hiddenRepealedCount > 0) return 'search.noResults.repealedOnly';
  return notices.length > 0 ? null : 'search.noResults.advice';
}

/** Explains an empty list, unless a notice already does. */
export function NoResults({ response }) {
  const { t } = useTranslation();
  const messageKey = getMessageKey(response);
  if (!messageKey) return null;
  return (
    <EmptyState icon="text-search" title={t('search.noResults.title')} message={t(messageKey)} />
  );
}
