import { useTranslation } from 'react-i18next';

import { CardGroup } from '../../components/Card.js';
import { ScrollScreen } from '../../components/layout/Screen.js';
import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';

const MENU_ENTRIES = [
  { route: 'Actors', key: 'actors', icon: 'bank-outline' },
  { route: 'Regions', key: 'contacts', icon: 'map-marker-outline' },
  { route: 'History', key: 'history', icon: 'chart-timeline-variant' },
  { route: 'Sources', key: 'sources', icon: 'book-open-outline' },
  { route: 'Settings', key: 'settings', icon: 'cog-outline' },
];

export function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('tab.more')}>
      <CardGroup>
        {MENU_ENTRIES.map(({ route, key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            iconColor="primary"
            title={t(`${key}.title`)}
            description={t(`${key}.description`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </CardGroup>
      <Notice tone="muted" icon="lock-outline" message={t('disclaimer.privacy')} />
    </ScrollScreen>
  );
}
