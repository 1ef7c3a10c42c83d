import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { SPACING } from '../../constants/spacing.js';
import { createExcerpt, formatMatchPath } from '../../lib/search/index.js';

/** One line that says why a table matched, with the matched words highlighted. */
export function MatchReason({ match }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { before, matched, after } = createExcerpt(match);
  return (
    <AppText variant="small" color="muted">
      {`${t(`matchedOn.${match.field}`)} `}
      <AppText isFrench variant="small">
        {before}
        <AppText testID="highlight" variant="label" style={{ backgroundColor: colors.highlight }}>
          {matched}
        </AppText>
        {formatMatchPath({ term: after, via: match.via })}
      </AppText>
    </AppText>
  );
}

/** Every reason of a result, with its points and the words of the table that back it. */
export function ReasonList({ matches }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return matches.map((match, index) => {
    const { field, matchType, points, sourceExcerpts } = match;
    const isScored = matches.findIndex((other) => other.field === field) === index;
    return (
      <View key={index} style={[styles.reason, { borderColor: colors.border }]}>
        <MatchReason match={match} />
        {sourceExcerpts.length > 0 && (
          <AppText variant="small" color="muted">
            {`${t('reason.excerpt')} `}
            <AppText isFrench variant="small">
              {t('format.quote', { text: sourceExcerpts.join(' … ') })}
            </AppText>
          </AppText>
        )}
        <AppText variant="caption" color="muted">
          {t(isScored ? 'reason.score' : 'reason.unscored', { matchType, points })}
        </AppText>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  reason: { gap: 2, paddingVertical: SPACING.md, borderTopWidth: 1 },
});
