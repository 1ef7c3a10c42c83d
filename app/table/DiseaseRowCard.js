import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { SPACING } from '../../constants/spacing.js';
import { layout } from '../../constants/styles.js';
import { Footnotes } from './Footnotes.js';
import { LegalText } from './LegalText.js';
import { CrossReferenceLinks } from './TableLink.js';

function Criterion({ label, value }) {
  if (value === null) return null;
  return (
    <View accessible style={[layout.grow, layout.shrink]}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText isFrench variant={value.length > 30 ? 'strong' : 'heading'}>
        {value}
      </AppText>
    </View>
  );
}

export function DiseaseRowCard({ item, isMatched, onShowWorks }) {
  const { row, worksKey, footnotes } = item;
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card
      testID={isMatched ? 'matched-row' : 'disease-row'}
      style={[isMatched && { borderColor: colors.primary }, worksKey && styles.endsInButton]}
    >
      {isMatched && (
        <AppText variant="overline" color="primary">
          {t('table.matchedRow')}
        </AppText>
      )}
      <LegalText paragraphs={row.designation.split('\n')} />
      <Footnotes notes={footnotes} tableId={row.tableId} />
      <View style={[layout.wrapRow, styles.criteria, { borderColor: colors.border }]}>
        <Criterion label={t('table.coverageDelay')} value={row.coverageDelay} />
        <Criterion label={t('table.minExposure')} value={row.minExposure} />
      </View>
      {isMatched && (
        <AppText variant="caption" color="muted">
          {t('table.delayReminder')}
        </AppText>
      )}
      <CrossReferenceLinks text={`${row.designation} ${row.coverageDelay}`} tableId={row.tableId} />
      {worksKey && (
        <Button
          mode="text"
          icon="arrow-down"
          label={t(`works.${row.worksListType ?? 'unspecified'}.title`)}
          style={styles.worksButton}
          onPress={() => onShowWorks(worksKey)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  criteria: { alignItems: 'flex-start', paddingTop: SPACING.sm, borderTopWidth: 1 },
  endsInButton: { paddingBottom: SPACING.xs },
  worksButton: { marginTop: -SPACING.sm },
});
