import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Toast } from '../../components/Toast.js';
import { layout } from '../../constants/styles.js';
import { useAppStore } from '../../context/StoresContext.js';
import { parseTableId } from '../../lib/content/tableId.js';

/** Shows the current toast and the offer to undo a removal, `bottomOffset` above the screen's edge. */
export function ToastHost({ bottomOffset }) {
  const { t } = useTranslation();
  const { toast, dismissToast } = useAppStore('toast');
  const { undoStack, undoRemoval, clearUndoStack } = useAppStore('favourites');
  const isDisclaimerVisible = useAppStore('settings', (state) => state.isDisclaimerVisible);
  const removedTableId = undoStack.at(-1)?.tableId;
  // A toast would expire unread behind the sheet.
  if (isDisclaimerVisible) return null;
  return (
    <View style={[layout.centeredColumn, styles.host, { bottom: bottomOffset }]}>
      {toast && (
        <Toast
          key={toast.id}
          message={t(toast.messageKey, toast.values)}
          onDismiss={dismissToast}
        />
      )}
      {removedTableId && (
        <Toast
          key={removedTableId}
          message={t('favourites.removed', parseTableId(removedTableId))}
          action={{ label: t('favourites.undo'), onPress: undoRemoval }}
          onDismiss={clearUndoStack}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ host: { position: 'absolute', pointerEvents: 'box-none' } });
