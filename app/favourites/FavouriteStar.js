import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '../../components/Button.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAppStore } from '../../context/StoresContext.js';
import { parseTableId } from '../../lib/content/tableId.js';
import { useFavourite } from './useFavourite.js';

export const FavouriteStar = memo(function FavouriteStar({ tableId }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isFavourite = Boolean(useFavourite(tableId));
  const toggleFavourite = useAppStore('favourites', (state) => state.toggleFavourite);
  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      label={t('favourites.star', parseTableId(tableId))}
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'primary' : 'muted'}
      onPress={() => {
        // The keyboard would cover the undo offer, or the report of a failed write.
        Keyboard.dismiss();
        haptics.confirmSelection();
        toggleFavourite(tableId);
      }}
    />
  );
});
