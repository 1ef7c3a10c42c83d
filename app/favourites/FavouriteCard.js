import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { Badge } from '../../components/Badge.js';
import { Button, IconButton } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { TableCard } from '../../components/TableCard.js';
import { RADIUS, SPACING } from '../../constants/spacing.js';
import { layout } from '../../constants/styles.js';
import { useAppStore, useCatalogue } from '../../context/StoresContext.js';
import { getSuccessorId } from '../../lib/content/crossReferences.js';
import { parseTableId } from '../../lib/content/tableId.js';
import { getUnseenEvents } from '../../lib/favourites.js';
import { useOpenTable } from '../hooks/useOpenTable.js';
import { SuccessorLink } from '../table/TableLink.js';
import { EventSummary } from '../watch/EventSummary.js';
import { useFavourite } from './useFavourite.js';

const SWIPE_THRESHOLD = 110;

function RemovalBackground() {
  const { colors } = useTheme();
  return (
    <View style={[styles.removal, { backgroundColor: colors.primary }]}>
      <Icon name="trash-can-outline" color="onPrimary" size={28} />
    </View>
  );
}

function SuccessorActions({ table }) {
  const tableId = getSuccessorId(table);
  const { t } = useTranslation();
  const addFavourite = useAppStore('favourites', (state) => state.addFavourite);
  const isSaved = Boolean(useFavourite(tableId));
  return (
    <>
      <SuccessorLink table={table} />
      {!isSaved && (
        <Button
          mode="text"
          icon="star-plus-outline"
          label={t('favourites.saveSuccessor', parseTableId(tableId))}
          onPress={() => addFavourite(tableId)}
        />
      )}
    </>
  );
}

export const FavouriteCard = memo(function FavouriteCard({ favourite }) {
  const { tableId, addedAt } = favourite;
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const removeFavourite = useAppStore('favourites', (state) => state.removeFavourite);
  const openTable = useOpenTable();
  const swipeableRef = useRef(null);
  const isSwipingRef = useRef(false);
  const table = catalogue.getTable(tableId);
  const unseenEvents = getUnseenEvents(catalogue, favourite);

  async function removeBySwipe() {
    await removeFavourite(tableId);
    // The card is still mounted if the write failed before the list could update.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={layout.listItem}
      rightThreshold={SWIPE_THRESHOLD}
      renderRightActions={() => <RemovalBackground />}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={removeBySwipe}
    >
      <TableCard
        testID={`favourite-${tableId}`}
        tableId={tableId}
        title={table?.title ?? favourite.title}
        status={catalogue.getStatus(tableId)}
        badge={unseenEvents.length > 0 && <Badge tone="primary" label={t('eventKind.amended')} />}
        action={
          <IconButton
            icon="trash-can-outline"
            color="muted"
            label={t('favourites.remove', parseTableId(tableId))}
            onPress={() => removeFavourite(tableId)}
          />
        }
        footer={table && getSuccessorId(table) && <SuccessorActions table={table} />}
        accessibilityActions={[
          { name: 'remove', label: t('favourites.remove', parseTableId(tableId)) },
        ]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'remove') removeFavourite(tableId);
        }}
        onPress={() => {
          if (!isSwipingRef.current) openTable(tableId);
        }}
      >
        {unseenEvents.map((event) => (
          <EventSummary key={event.id} event={event} />
        ))}
        <AppText variant="caption" color="muted">
          {t('favourites.savedOn', { date: addedAt })}
        </AppText>
      </TableCard>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  removal: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    margin: 1,
    padding: SPACING.xl,
    borderRadius: RADIUS.card,
  },
});
