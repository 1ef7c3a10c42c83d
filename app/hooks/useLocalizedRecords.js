import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogue } from '../../context/StoresContext.js';
import { localizeRecord } from '../../lib/content/localizeRecord.js';

/** Returns the editorial records under `bundleKey`, in the language of the interface. */
export function useLocalizedRecords(bundleKey) {
  const records = useCatalogue()[bundleKey];
  const { language } = useTranslation().i18n;
  return useMemo(
    () => records.map((record) => localizeRecord(record, language)),
    [records, language],
  );
}
