import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Button, IconButton } from '../../components/Button.js';
import { SPACING } from '../../constants/spacing.js';
import { layout } from '../../constants/styles.js';

/**
 * Stays above a table that opened on a matched row. It steps through the matched rows, and keeps
 * in sight the `warning` that the scroll has skipped.
 */
export function TableToolbar({ warning, matchCount, onShowTop, onShowMatch }) {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const [matchIndex, setMatchIndex] = useState(0);

  function showNextMatch() {
    const nextIndex = (matchIndex + 1) % matchCount;
    setMatchIndex(nextIndex);
    onShowMatch(nextIndex);
  }

  const NextButton = isLargeText ? IconButton : Button;
  const surface = {
    backgroundColor: warning ? colors.warningContainer : colors.card,
    borderColor: colors.border,
  };
  return (
    <View style={[styles.bar, surface]}>
      <View style={[layout.centeredColumn, layout.row, layout.spaceBetween, styles.content]}>
        <Button
          mode="text"
          icon={warning ? 'alert-outline' : 'arrow-up'}
          color={warning ? 'warning' : 'text'}
          label={warning || t('table.top')}
          style={layout.shrink}
          onPress={onShowTop}
        />
        {matchCount > 1 && (
          <NextButton
            mode="text"
            color="text"
            icon="arrow-down"
            label={t('table.matchPosition', { position: matchIndex + 1, total: matchCount })}
            accessibilityHint={t('table.nextMatch')}
            onPress={showNextMatch}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderBottomWidth: 1 },
  content: { paddingHorizontal: SPACING.lg },
});
