import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText, Heading } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { layout } from '../../constants/styles.js';
import { groupBy } from '../../lib/groupBy.js';
import { useLocalizedRecords } from '../hooks/useLocalizedRecords.js';
import { Citation } from './Citation.js';

function SeriesCard({ figures }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { label, unit, note } = figures[0];
  const maxValue = Math.max(...figures.map((figure) => figure.value));
  const figuresBySource = groupBy(figures, ({ source }) => `${source.label} ${source.url}`);
  return (
    <Card>
      <View>
        <Heading variant="strong">{label}</Heading>
        <AppText variant="small" color="muted">
          {t('history.unit', { unit })}
        </AppText>
      </View>
      {figures.map(({ year, value }) => (
        <View key={year} accessible style={layout.tightStack}>
          <View style={[layout.wrapRow, layout.spaceBetween]}>
            <AppText variant="small">{year}</AppText>
            <AppText variant="label">{t('format.number', { value })}</AppText>
          </View>
          {figures.length > 1 && (
            <View
              style={[
                styles.bar,
                { width: `${(value / maxValue) * 100}%`, backgroundColor: colors.primary },
              ]}
            />
          )}
        </View>
      ))}
      {note && <AppText variant="small">{note}</AppText>}
      <View>
        {[...figuresBySource].map(([key, sourceFigures]) => (
          <Citation
            key={key}
            source={sourceFigures[0].source}
            scope={sourceFigures.map((figure) => figure.year).join(', ')}
          />
        ))}
      </View>
    </Card>
  );
}

export function Statistics() {
  const series = groupBy(useLocalizedRecords('statFigures'), (figure) => figure.seriesId);
  return [...series].map(([seriesId, figures]) => <SeriesCard key={seriesId} figures={figures} />);
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
