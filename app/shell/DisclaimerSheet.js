import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Sheet } from '../../components/layout/Sheet.js';
import { Notice } from '../../components/Notice.js';
import { useAppStore } from '../../context/StoresContext.js';

export function DisclaimerSheet() {
  const { t } = useTranslation();
  const { isDisclaimerVisible, disclaimerAcceptedAt, acceptDisclaimer } = useAppStore('settings');
  if (!isDisclaimerVisible) return null;
  return (
    <Sheet
      title={t('disclaimer.title')}
      onSystemBack={disclaimerAcceptedAt ? acceptDisclaimer : BackHandler.exitApp}
    >
      <AppText>{t('disclaimer.purpose')}</AppText>
      <Notice title={t('disclaimer.limitTitle')} message={t('disclaimer.limit')} />
      <Notice tone="muted" icon="lock-outline" message={t('disclaimer.privacy')} />
      <Button mode="contained" label={t('disclaimer.accept')} onPress={acceptDisclaimer} />
    </Sheet>
  );
}
