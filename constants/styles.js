import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from './spacing.js';

const centeredColumn = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };

/** Layout styles that several screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  centeredColumn,
  page: { ...centeredColumn, padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md },
  listPage: { ...centeredColumn, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  listItem: { marginBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrapRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  spaceBetween: { justifyContent: 'space-between' },
  tightStack: { gap: SPACING.xs },
  stack: { gap: SPACING.sm },
  wideStack: { gap: SPACING.md },
});
