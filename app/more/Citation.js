import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { layout } from '../../constants/styles.js';
import { useOpenOfficialText } from '../hooks/useOpenOfficialText.js';

/** Credits `source`, as a link if it has an address. `scope` names the values that it backs. */
export function Citation({ source, scope }) {
  const { label, date, url } = source;
  const { t } = useTranslation();
  const openOfficialText = useOpenOfficialText();
  const text = (
    <AppText variant="caption" color="muted" style={url && styles.link}>
      {scope && `${scope} – `}
      {t(date ? 'common.datedSource' : 'common.source', { label, date })}
    </AppText>
  );
  if (!url) return text;
  return (
    <Touchable role="link" style={layout.row} onPress={() => openOfficialText(url)}>
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
