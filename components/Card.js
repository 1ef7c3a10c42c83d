import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/spacing.js';

/** A bordered surface. With `isFlush`, the children supply the padding. */
export function Card({ isFlush, style, ...props }) {
  const { colors } = useTheme();
  const surface = { backgroundColor: colors.card, borderColor: colors.border };
  return <View style={[styles.card, surface, !isFlush && styles.padded, style]} {...props} />;
}

/** A card of rows, separated by dividers. */
export function CardGroup({ children }) {
  const { colors } = useTheme();
  return (
    <Card isFlush>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider style={{ backgroundColor: colors.border }} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
});
