import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { layout } from '../../constants/styles.js';
import { useOpenOfficialText } from '../hooks/useOpenOfficialText.js';

/** Credits the `source` of an editorial record, with its date, as a link if it has an address. */
export function Citation({ source }) {
  const { label, date, url } = source;
  const { t } = useTranslation();
  const openOfficialText = useOpenOfficialText();
  const text = (
    <AppText variant="caption" color="muted" style={url && styles.link}>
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
