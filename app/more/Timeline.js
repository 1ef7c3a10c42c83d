import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText, Heading } from '../../components/AppText.js';
import { SPACING } from '../../constants/spacing.js';
import { useLocalizedRecords } from '../hooks/useLocalizedRecords.js';
import { Citation } from './Citation.js';

export function Timeline() {
  const { colors } = useTheme();
  const historyItems = useLocalizedRecords('historyItems');
  return (
    <View>
      {historyItems.map(({ year, text, source }) => (
        <View key={text} style={[styles.item, { borderColor: colors.border }]}>
          <View style={[styles.marker, { backgroundColor: colors.primary }]} />
          <Heading color="primary">{year}</Heading>
          <AppText>{text}</AppText>
          <Citation source={source} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    marginLeft: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingBottom: SPACING.md,
    borderLeftWidth: 2,
  },
  marker: { position: 'absolute', top: 6, left: -7, width: 12, height: 12, borderRadius: 6 },
});
