import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { CardGroup } from '../../components/Card.js';
import { ExpandableList } from '../../components/ExpandableList.js';
import { Section } from '../../components/layout/Section.js';
import { ListRow } from '../../components/ListRow.js';
import { layout } from '../../constants/styles.js';
import { useAppStore, useCatalogue } from '../../context/StoresContext.js';
import { SCHEMES } from '../../lib/content/tableId.js';
import { truncateText } from '../../lib/truncateText.js';
import { useLocalizedRecords } from '../hooks/useLocalizedRecords.js';
import { KEYBOARD_SCROLL_PROPS } from './keyboardScrollProps.js';

const SCHEME_ICONS = { general: 'factory', agricultural: 'tractor' };
const FAMILY_ICONS = {
  allergens: 'flower-pollen-outline',
  gases: 'gas-cylinder',
  'infectious-agents': 'virus-outline',
  medicines: 'pill',
  metals: 'anvil',
  'mineral-dusts': 'grain',
  noise: 'ear-hearing',
  'organic-dusts': 'barley',
  pesticides: 'spray',
  'petroleum-coal': 'barrel-outline',
  'plastics-resins': 'molecule',
  postures: 'human-dolly',
  'pressure-heat': 'thermometer',
  radiation: 'radioactive',
  solvents: 'bottle-tonic-outline',
  vibration: 'vibrate',
  zoonoses: 'paw-outline',
};

function RecentSearches() {
  const { t } = useTranslation();
  const entries = useAppStore('history', (state) => state.entries);
  const repeatSearch = useAppStore('search', (state) => state.repeatSearch);
  if (entries.length === 0) {
    return (
      <View style={layout.stack}>
        <AppText variant="small" color="muted">
          {t('search.hint')}
        </AppText>
        <View style={layout.wrapRow}>
          {t('search.examples', { returnObjects: true }).map((query) => (
            <Button
              key={query}
              label={query}
              onPress={() => repeatSearch({ query, schemeFilter: 'all' })}
            />
          ))}
        </View>
      </View>
    );
  }
  return (
    <Section title={t('search.recent')}>
      <ExpandableList Container={CardGroup} collapsedCount={4}>
        {entries.map((entry) => (
          <ListRow
            key={entry.query}
            testID="recent-search"
            icon="history"
            trailingIcon="arrow-top-left"
            title={truncateText(entry.query, 70)}
            description={entry.schemeFilter !== 'all' && t(`scheme.${entry.schemeFilter}`)}
            onPress={() => repeatSearch(entry)}
          />
        ))}
      </ExpandableList>
    </Section>
  );
}

/** The Search tab with no query: recent searches and the ways to browse. */
export const SearchHome = memo(function SearchHome() {
  const { t } = useTranslation();
  const { tables } = useCatalogue();
  const families = useLocalizedRecords('exposureFamilies');
  const browseScheme = useAppStore('search', (state) => state.browseScheme);
  const browseFamily = useAppStore('search', (state) => state.browseFamily);
  return (
    <ScrollView contentContainerStyle={layout.page} {...KEYBOARD_SCROLL_PROPS}>
      <RecentSearches />
      <Section title={t('search.byScheme')}>
        <CardGroup>
          {SCHEMES.map((scheme) => (
            <ListRow
              key={scheme}
              icon={SCHEME_ICONS[scheme]}
              iconColor={scheme}
              title={t(`scheme.${scheme}`)}
              description={t('search.tableCount', {
                count: tables.filter((table) => table.scheme === scheme).length,
              })}
              onPress={() => browseScheme(scheme)}
            />
          ))}
        </CardGroup>
      </Section>
      <Section title={t('search.byFamily')}>
        <ExpandableList Container={CardGroup} collapsedCount={6}>
          {families.map(({ id, label }) => (
            <ListRow
              key={id}
              icon={FAMILY_ICONS[id] ?? 'flask-outline'}
              title={label}
              onPress={() => browseFamily(id)}
            />
          ))}
        </ExpandableList>
      </Section>
    </ScrollView>
  );
});
