import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Screen } from '../../components/layout/Screen.js';
import { layout } from '../../constants/styles.js';
import { useAppStore, useCatalogue } from '../../context/StoresContext.js';
import { parseTableId } from '../../lib/content/tableId.js';
import { getUnseenEvents } from '../../lib/favourites.js';
import { FavouriteStar } from '../favourites/FavouriteStar.js';
import { useFavourite } from '../favourites/useFavourite.js';
import { TableBody } from './TableBody.js';
import { TableHeader } from './TableHeader.js';

export function TableScreen({ navigation, route }) {
  const { tableId, matches } = route.params;
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const table = catalogue.getTable(tableId);
  const favourite = useFavourite(tableId);
  const markTableRead = useAppStore('favourites', (state) => state.markTableRead);
  const isFocused = useIsFocused();
  const [unseenEvents] = useState(() => (favourite ? getUnseenEvents(catalogue, favourite) : []));

  useEffect(() => {
    if (isFocused) markTableRead(tableId);
  }, [isFocused, markTableRead, tableId]);

  const header = (
    <TableHeader
      tableId={tableId}
      title={table?.title ?? favourite?.title}
      unseenEvents={unseenEvents}
    />
  );
  return (
    <Screen
      title={t('table.headerTitle', parseTableId(tableId))}
      onBack={navigation.goBack}
      actions={(table || favourite) && <FavouriteStar tableId={tableId} />}
    >
      {table ? (
        <TableBody table={table} matches={matches} header={header} />
      ) : (
        <ScrollView contentContainerStyle={layout.page}>{header}</ScrollView>
      )}
    </Screen>
  );
}
