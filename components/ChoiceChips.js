import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/spacing.js';
import { layout } from '../constants/styles.js';
import { Button } from './Button.js';

/** A single choice among `options`, each `{ value, label }`. */
export function ChoiceChips({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrapRow}>
      {options.map((option) => (
        <Button
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          mode={option.value === value ? 'tonal' : 'outlined'}
          color={option.value === value ? 'primary' : 'text'}
          label={option.label}
          style={styles.chip}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, paddingHorizontal: SPACING.xs } });
