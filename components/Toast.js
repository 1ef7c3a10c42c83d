import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../constants/spacing.js';
import { layout } from '../constants/styles.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { useAnnouncement } from './useAnnouncement.js';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 50;
const ACTION_DURATION_MS = 12_000;

/** A transient message, laid out in the flow of its parent. `action` is `{ label, onPress }`. */
export function Toast({ message, action, onDismiss }) {
  useAnnouncement(message);
  const readingDuration = BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS;
  return (
    <Snackbar
      visible
      role="status"
      testID="toast"
      accessibilityLiveRegion={undefined}
      duration={action ? ACTION_DURATION_MS : readingDuration}
      elevation={0}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={styles.surface}
      contentStyle={styles.content}
    >
      <View style={[layout.wrapRow, layout.spaceBetween, styles.row]}>
        <AppText variant="small" color="inverseOnSurface" style={styles.message}>
          {message}
        </AppText>
        {action && <Button mode="text" color="inversePrimary" {...action} />}
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0 },
  surface: { borderRadius: RADIUS.control, marginTop: 0 },
  content: { marginVertical: SPACING.xs },
  row: { minHeight: MIN_TARGET_SIZE, alignContent: 'center', rowGap: 0 },
  message: { paddingVertical: SPACING.sm },
});
