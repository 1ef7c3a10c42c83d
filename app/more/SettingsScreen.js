import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card, CardGroup } from '../../components/Card.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { ScrollScreen } from '../../components/layout/Screen.js';
import { Section } from '../../components/layout/Section.js';
import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAppStore, useCatalogue } from '../../context/StoresContext.js';

function ContentCard() {
  const { t } = useTranslation();
  const { apiOptions } = useServices();
  const { meta, tables } = useCatalogue();
  const { isChecking, checkForUpdate } = useAppStore('update');
  return (
    <Card>
      <AppText variant="strong">
        {t('settings.contentVersion', { version: meta.version, total: tables.length })}
      </AppText>
      {Object.entries(meta.consolidatedOn).map(([scheme, date]) => (
        <AppText key={scheme} variant="small" color="muted">
          {t('settings.consolidatedOn', { scheme, date })}
        </AppText>
      ))}
      {apiOptions ? (
        <Button
          icon="cloud-download-outline"
          label={t(isChecking ? 'settings.checking' : 'settings.checkForUpdate')}
          disabled={isChecking}
          onPress={() => checkForUpdate({ isManual: true })}
        />
      ) : (
        <Notice tone="muted" message={t('cause.not_configured')} />
      )}
    </Card>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { theme, updateSetting, showDisclaimer } = useAppStore('settings');
  const clearHistory = useAppStore('history', (state) => state.clearHistory);
  return (
    <ScrollScreen title={t('settings.title')} onBack={navigation.goBack}>
      <Section title={t('settings.theme')}>
        <ChoiceChips
          label={t('settings.theme')}
          options={['system', 'light', 'dark'].map((value) => ({
            value,
            label: t(`settings.${value}`),
          }))}
          value={theme}
          onChange={(value) => updateSetting('theme', value)}
        />
      </Section>
      <Section title={t('settings.content')}>
        <ContentCard />
      </Section>
      <Section title={t('settings.onDevice')}>
        <CardGroup>
          <ListRow
            icon="delete-clock-outline"
            title={t('settings.clearHistory')}
            onPress={clearHistory}
          />
          <ListRow
            icon="information-outline"
            title={t('settings.showDisclaimer')}
            onPress={showDisclaimer}
          />
        </CardGroup>
      </Section>
      <AppText variant="caption" color="muted">
        {`${t('common.appName')} ${Constants.expoConfig.version}`}
      </AppText>
    </ScrollScreen>
  );
}
