import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { ExpandableList } from '../../components/ExpandableList.js';
import { Icon } from '../../components/Icon.js';
import { useAnnouncement } from '../../components/useAnnouncement.js';
import { layout } from '../../constants/styles.js';

const STATUS_ICONS = {
  found: { name: 'check-circle-outline', color: 'text' },
  unknown: { name: 'help-circle-outline', color: 'warning' },
  invalid: { name: 'alert-circle-outline', color: 'primary' },
};

/** The status of each CAS number of a pasted text. */
export function CasNumberList({ casNumbers, messageCodes }) {
  const { t } = useTranslation();
  useAnnouncement(messageCodes.map((code) => t(`notice.${code}.title`)).join('. '));
  return (
    <Card>
      <AppText variant="label">{t('cas.count', { count: casNumbers.length })}</AppText>
      <ExpandableList collapsedCount={10} style={layout.stack}>
        {casNumbers.map((entry) => (
          <View key={entry.casNumber} style={layout.row}>
            <Icon {...STATUS_ICONS[entry.status]} size={18} />
            <AppText variant="small">{t(`cas.${entry.status}`, entry)}</AppText>
          </View>
        ))}
      </ExpandableList>
      {messageCodes.map((code) => (
        <AppText key={code} role="alert" variant="caption" color="warning">
          {t(`notice.${code}.message`)}
        </AppText>
      ))}
    </Card>
  );
}
