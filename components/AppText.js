import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TYPOGRAPHY } from '../constants/typography.js';

const variantStyles = StyleSheet.create(TYPOGRAPHY);
const styles = StyleSheet.create({ text: { flexShrink: 1, minWidth: 0 } });
const FRENCH_PROPS = { lang: 'fr', accessibilityLanguage: 'fr-FR' };

/** Makes the space before French double punctuation non-breaking. */
function bindPunctuation(text) {
  return text.replace(/ (?=[;:%»])/g, '\u00a0');
}

/** Themed text. `color` names a theme colour; `isFrench` marks text that is never translated. */
export function AppText({ variant = 'body', color = 'text', isFrench, style, children, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      style={[styles.text, variantStyles[variant], { color: colors[color] }, style]}
      {...(isFrench && FRENCH_PROPS)}
      {...props}
    >
      {isFrench && typeof children === 'string' ? bindPunctuation(children) : children}
    </Text>
  );
}

/** At large text sizes the two largest variants shrink, or their words would break across lines. */
export function Heading({ level = 2, variant = 'heading', ...props }) {
  const isReduced = useTheme().isLargeText && ['display', 'title'].includes(variant);
  return (
    <AppText
      variant={isReduced ? 'strong' : variant}
      role="heading"
      aria-level={level}
      {...props}
    />
  );
}
