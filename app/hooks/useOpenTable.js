import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `openTable(tableId, matches)`. With `matches`, the table opens on the row that matched. */
export function useOpenTable() {
  const navigation = useNavigation();
  return useCallback(
    (tableId, matches) => {
      // The second tap of a double tap arrives when this screen has lost focus.
      if (navigation.isFocused()) navigation.push('Table', { tableId, matches });
    },
    [navigation],
  );
}
