import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { SPACING } from '../../constants/spacing.js';
import { Footnotes } from './Footnotes.js';
import { LegalText } from './LegalText.js';
import { CrossReferenceLinks } from './TableLink.js';

/** The work list of the `rowCount` rows above it, to which its rule connects it. */
export function WorkList({ item }) {
  const { row, rowCount, footnotes } = item;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listType = row.worksListType ?? 'unspecified';
  return (
    <View testID="work-list" style={[styles.list, { borderColor: colors.outline }]}>
      <View>
        <AppText variant="label">{t(`works.${listType}.title`)}</AppText>
        <AppText variant="caption" color="muted">
          {`${t('works.scope', { count: rowCount })} ${t(`works.${listType}.help`)}`}
        </AppText>
      </View>
      <LegalText paragraphs={row.works} />
      <Footnotes notes={footnotes} tableId={row.tableId} />
      <CrossReferenceLinks text={row.works.join(' ')} tableId={row.tableId} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: SPACING.sm,
    marginTop: -SPACING.md,
    marginBottom: SPACING.sm,
    marginLeft: SPACING.lg,
    paddingTop: SPACING.md,
    paddingLeft: SPACING.md,
    borderLeftWidth: 2,
  },
});
