import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { Sheet } from '../../components/layout/Sheet.js';
import { Notice } from '../../components/Notice.js';
import { useServices } from '../../context/ServicesContext.js';
import { FILE_FORMATS } from '../../lib/export/fileFormats.js';
import { useExport } from './useExport.js';

export function ExportSheet({ response, onClose }) {
  const { t } = useTranslation();
  const { mail } = useServices();
  const [formatName, setFormatName] = useState('csv');
  const [isMailAvailable, setIsMailAvailable] = useState(true);
  const [hasMailFailed, setHasMailFailed] = useState(false);
  const { copyExport, mailExport } = useExport(response, formatName);

  useEffect(() => {
    mail.isAvailable().then(setIsMailAvailable, () => setIsMailAvailable(false));
  }, [mail]);

  return (
    <Sheet title={t('export.title')} onClose={onClose}>
      <AppText>{t('export.summary', { count: response.results.length })}</AppText>
      <ChoiceChips
        label={t('export.format')}
        options={Object.keys(FILE_FORMATS).map((value) => ({ value, label: t(`export.${value}`) }))}
        value={formatName}
        onChange={setFormatName}
      />
      {hasMailFailed && <Notice isAlert message={t('export.mailFailed')} />}
      {isMailAvailable ? (
        <Button
          mode="contained"
          icon="email-outline"
          label={t('export.send')}
          onPress={() => mailExport().then(onClose, () => setHasMailFailed(true))}
        />
      ) : (
        <Notice tone="muted" message={t('export.noMailAccount')} />
      )}
      <Button
        mode={isMailAvailable ? 'outlined' : 'contained'}
        icon="content-copy"
        label={t('export.copy')}
        onPress={() => copyExport().then(onClose)}
      />
    </Sheet>
  );
}
