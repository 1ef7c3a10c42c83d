import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button, IconButton } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/layout/Screen.js';
import { Notice } from '../../components/Notice.js';
import { layout } from '../../constants/styles.js';
import { useAppStore, useCatalogue } from '../../context/StoresContext.js';
import { formatTableIds } from '../../lib/content/tableId.js';
import { formatReference } from '../../lib/export/formatReference.js';
import { listChangedFavourites } from '../../lib/favourites.js';
import { useCopyText } from '../hooks/useCopyText.js';
import { FavouriteCard } from './FavouriteCard.js';

function ChangeSummary({ changedFavourites }) {
  const { t } = useTranslation();
  if (changedFavourites.length === 0) return null;
  return (
    <View style={layout.listItem}>
      <Notice
        tone="primary"
        icon="bell-ring-outline"
        title={t('favourites.changedCount', { count: changedFavourites.length })}
        message={formatTableIds(changedFavourites.map((favourite) => favourite.tableId))}
      />
    </View>
  );
}

export function FavouritesScreen({ navigation }) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const favourites = useAppStore('favourites', (state) => state.favourites);
  const copyText = useCopyText();

  function copyReferences() {
    const references = favourites.map((favourite) => formatReference(favourite, catalogue, t));
    copyText([...references, '', t('disclaimer.line')].join('\n'), 'favourites.copied');
  }

  return (
    <Screen
      title={t('tab.favourites')}
      actions={
        favourites.length > 0 && (
          <IconButton
            icon="content-copy"
            label={t('favourites.copyAll')}
            onPress={copyReferences}
          />
        )
      }
    >
      <FlatList
        testID="favourite-list"
        data={favourites}
        keyExtractor={(favourite) => favourite.tableId}
        renderItem={({ item }) => <FavouriteCard favourite={item} />}
        ListHeaderComponent={
          <ChangeSummary changedFavourites={listChangedFavourites(catalogue, favourites)} />
        }
        ListEmptyComponent={
          <EmptyState
            icon="star-outline"
            title={t('favourites.emptyTitle')}
            message={t('favourites.emptyHint')}
          >
            <Button
              mode="contained"
              icon="magnify"
              label={t('favourites.findTable')}
              onPress={() => navigation.navigate('search')}
            />
          </EmptyState>
        }
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        windowSize={7}
        contentContainerStyle={layout.listPage}
      />
    </Screen>
  );
}
