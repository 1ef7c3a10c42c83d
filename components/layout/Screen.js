import { ScrollView, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../../constants/styles.js';
import { ScreenHeader } from './ScreenHeader.js';

/** The page frame: safe area and header. The other props are those of ScreenHeader. */
export function Screen({ children, ...headerProps }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[layout.fill, insets, { backgroundColor: colors.background }]}>
      <ScreenHeader {...headerProps} />
      {children}
    </View>
  );
}

/** `footer` stays in view, except at large text sizes, where it would leave no room to read. */
export function ScrollScreen({ children, footer, scrollRef, ...headerProps }) {
  const { colors, isLargeText } = useTheme();
  return (
    <Screen {...headerProps}>
      <ScrollView ref={scrollRef} contentContainerStyle={layout.page}>
        {children}
        {isLargeText && footer}
      </ScrollView>
      {footer && !isLargeText && (
        <View style={[layout.listPage, { borderTopWidth: 1, borderColor: colors.border }]}>
          {footer}
        </View>
      )}
    </Screen>
  );
}
