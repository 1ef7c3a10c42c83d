import { useEffect, useState } from 'react';

const TYPING_TIMEOUT_MS = 350;

/** Tests whether `query` has changed within the last TYPING_TIMEOUT_MS. */
export function useIsTyping(query) {
  const [settledQuery, setSettledQuery] = useState('');
  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledQuery(query), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [query]);
  return query !== settledQuery;
}
