import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText, Heading } from '../../components/AppText.js';
import { IconButton } from '../../components/Button.js';
import { ExpandButton } from '../../components/ExpandButton.js';
import { Screen } from '../../components/layout/Screen.js';
import { layout } from '../../constants/styles.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAppStore, useCatalogue } from '../../context/StoresContext.js';
import { formatTableIds } from '../../lib/content/tableId.js';
import { groupBy } from '../../lib/groupBy.js';
import { EventCard } from './EventCard.js';
import { SyncStatus } from './SyncStatus.js';

/** A decree that changes more tables than this starts collapsed, to its list of table numbers. */
const MAX_EXPANDED_EVENT_COUNT = 4;

function DecreeHeader({ events, isExpanded, onChange }) {
  const { t } = useTranslation();
  return (
    <View style={[layout.tightStack, layout.listItem]}>
      <Heading>{t('format.day', { date: events[0].date })}</Heading>
      {events.length > MAX_EXPANDED_EVENT_COUNT && (
        <>
          <AppText isFrench variant="label">
            {events[0].refLabel}
          </AppText>
          <AppText variant="small" color="muted">
            {formatTableIds(events.map((event) => event.tableId))}
          </AppText>
          <ExpandButton
            mode="outlined"
            label={t('watch.showEvents', { total: events.length })}
            isExpanded={isExpanded}
            onChange={onChange}
          />
        </>
      )}
    </View>
  );
}

export function WatchScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { RefreshControl } = useServices();
  const { watchEvents } = useCatalogue();
  const { isRefreshing, refreshWatch } = useAppStore('watch');
  const [expandedDecrees, setExpandedDecrees] = useState({});

  const sections = useMemo(
    () =>
      [...groupBy(watchEvents, (event) => `${event.date} ${event.refLabel}`)].map(
        ([key, events]) => {
          const isExpanded = expandedDecrees[key] ?? events.length <= MAX_EXPANDED_EVENT_COUNT;
          return { key, events, isExpanded, data: isExpanded ? events : [] };
        },
      ),
    [expandedDecrees, watchEvents],
  );

  return (
    <Screen
      title={t('watch.title')}
      actions={
        <IconButton
          icon="refresh"
          label={t('watch.refresh')}
          disabled={isRefreshing}
          onPress={refreshWatch}
        />
      }
    >
      <SectionList
        sections={sections}
        stickySectionHeadersEnabled={false}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            tintColor={colors.primary}
            onRefresh={refreshWatch}
          />
        }
        ListHeaderComponent={SyncStatus}
        renderSectionHeader={({ section: { key, events, isExpanded } }) => (
          <DecreeHeader
            events={events}
            isExpanded={isExpanded}
            onChange={(value) => setExpandedDecrees({ ...expandedDecrees, [key]: value })}
          />
        )}
        renderItem={({ item }) => (
          <View style={layout.listItem}>
            <EventCard event={item} />
          </View>
        )}
        windowSize={7}
        contentContainerStyle={layout.listPage}
      />
    </Screen>
  );
}
