import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/spacing.js';
import { layout } from '../../constants/styles.js';
import { Heading } from '../AppText.js';
import { IconButton } from '../Button.js';

// By default the library presents the sheet to screen readers as one slider, hiding its content.
const NO_ACCESSIBILITY_ELEMENT = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

function SheetBackground({ style }) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.background, borderColor: colors.border };
  return <View style={[style, styles.background, surface]} />;
}

function DismissibleBackdrop(props) {
  return (
    <BottomSheetBackdrop
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      {...NO_ACCESSIBILITY_ELEMENT}
      {...props}
    />
  );
}

function StaticBackdrop(props) {
  return <DismissibleBackdrop pressBehavior="none" {...props} />;
}

/**
 * A modal bottom sheet, open while it is mounted. Without `onClose` the user cannot dismiss it.
 * The Modal confines screen-reader focus, and routes Android's back button to `onSystemBack`.
 */
export function Sheet({ title, onClose, onSystemBack = onClose, children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onSystemBack}
    >
      <GestureHandlerRootView style={layout.fill}>
        <BottomSheet
          {...NO_ACCESSIBILITY_ELEMENT}
          topInset={top + SPACING.lg}
          enablePanDownToClose={Boolean(onClose)}
          onClose={onClose}
          handleComponent={null}
          backgroundComponent={SheetBackground}
          backdropComponent={onClose ? DismissibleBackdrop : StaticBackdrop}
        >
          <BottomSheetScrollView>
            <View style={[layout.page, styles.content, { paddingBottom: bottom + SPACING.xl }]}>
              <View style={layout.row}>
                <Heading variant="title" color="primary" style={layout.fill}>
                  {title}
                </Heading>
                {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
  },
  content: { paddingTop: SPACING.lg },
});
