import { formatISO } from 'date-fns/formatISO';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext.js';
import { useCatalogue } from '../../context/StoresContext.js';
import { createReport } from '../../lib/export/createReport.js';
import { FILE_FORMATS } from '../../lib/export/fileFormats.js';
import { useCopyText } from '../hooks/useCopyText.js';

/** Returns the two ways to export `response` in the format `formatName` of FILE_FORMATS. */
export function useExport(response, formatName) {
  const { t, i18n } = useTranslation();
  const { files, mail } = useServices();
  const catalogue = useCatalogue();
  const copyText = useCopyText();
  const { extension, filePrefix, formatReport } = FILE_FORMATS[formatName];

  function createFile() {
    const { language } = i18n;
    const exportedOn = formatISO(new Date(), { representation: 'date' });
    const report = createReport({ catalogue, response, exportedOn, t, language });
    return { name: `repere-mp-${exportedOn}.${extension}`, text: formatReport(report, language) };
  }

  return {
    copyExport: () => copyText(createFile().text, 'export.copied'),
    async mailExport() {
      const { name, text } = createFile();
      const attachmentUri = files.writeTemporaryFile(name, filePrefix + text);
      await mail.composeMessage({ subject: t('export.reportTitle'), attachmentUri });
    },
  };
}
