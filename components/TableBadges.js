import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../constants/styles.js';
import { Badge } from './Badge.js';

const STATUS_TONES = {
  in_force: 'muted',
  older_text: 'warning',
  missing: 'warning',
  repealed: 'primary',
  replaced: 'primary',
};

/** The badge of `scheme` ('both' included), that of `status` if given, then `children`. */
export function TableBadges({ scheme, status, style, children }) {
  const { t } = useTranslation();
  return (
    <View style={[layout.wrapRow, layout.tightStack, style]}>
      <Badge label={t(`scheme.${scheme}`)} tone={scheme === 'both' ? 'muted' : scheme} />
      {status && <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />}
      {children}
    </View>
  );
}
