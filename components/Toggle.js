import { layout } from '../constants/styles.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A compact switch whose label is part of the touch target. */
export function Toggle({ label, value, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      style={layout.row}
      onPress={() => onChange(!value)}
    >
      <AppText variant="small">{label}</AppText>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
        color={value ? 'primary' : 'muted'}
        size={40}
      />
    </Touchable>
  );
}
