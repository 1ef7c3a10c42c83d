import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Heading } from '../../components/AppText.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { Toggle } from '../../components/Toggle.js';
import { useAnnouncement } from '../../components/useAnnouncement.js';
import { layout } from '../../constants/styles.js';
import { useAppStore } from '../../context/StoresContext.js';

export function SearchFilters({ response }) {
  const { browseLabel, results, scheme, schemeCounts, showRepealed } = response;
  const { t } = useTranslation();
  const setScheme = useAppStore('search', (state) => state.setScheme);
  const updateSetting = useAppStore('settings', (state) => state.updateSetting);
  const resultCount = t('search.tableCount', { count: results.length });
  useAnnouncement(resultCount);
  return (
    <View>
      {browseLabel && <Heading style={layout.listItem}>{browseLabel}</Heading>}
      <ChoiceChips
        label={t('export.schemeFilter')}
        options={Object.entries(schemeCounts).map(([value, count]) => ({
          value,
          label: `${t(`schemeFilter.${value}`)} (${count})`,
        }))}
        value={scheme}
        onChange={setScheme}
      />
      <View style={[layout.wrapRow, layout.spaceBetween]}>
        <AppText role="status" variant="label" color="muted">
          {resultCount}
        </AppText>
        <Toggle
          label={t('search.showRepealed')}
          value={showRepealed}
          onChange={(value) => updateSetting('showRepealed', value)}
        />
      </View>
    </View>
  );
}
