import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { SPACING } from '../../constants/spacing.js';
import { layout } from '../../constants/styles.js';
import { useAppStore, useCatalogue } from '../../context/StoresContext.js';
import { listChangedFavourites } from '../../lib/favourites.js';
import { TABS } from './tabs.js';

// iOS has no accessibility trait for the role "tab".
const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

function TabButton({ name, isSelected, badgeCount, onPress }) {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const color = isSelected ? 'primary' : 'muted';
  const label = t(`tab.${name}`);
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0 ? `${label}, ${t('favourites.changedCount', { count: badgeCount })}` : label
      }
      style={styles.tab}
      onPress={onPress}
    >
      <View
        style={[
          styles.indicator,
          { backgroundColor: colors[isSelected ? 'primaryContainer' : 'background'] },
        ]}
      >
        <Icon name={TABS[name].icon} color={color} size={24} />
        {badgeCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.primary }]}>
            {!isLargeText && (
              <AppText variant="overline" color="onPrimary">
                {badgeCount}
              </AppText>
            )}
          </View>
        )}
      </View>
      {!isLargeText && (
        <AppText variant="caption" color={color}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

/** Five labels do not fit at large text sizes: the bar then has larger icons, and no labels. */
export function TabBar({ state, navigation, insets, onHeightChange }) {
  const { colors } = useTheme();
  const catalogue = useCatalogue();
  const changedCount = useAppStore(
    'favourites',
    ({ favourites }) => listChangedFavourites(catalogue, favourites).length,
  );

  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  }

  const frame = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View
      style={[styles.bar, frame]}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <View role="tablist" style={[layout.centeredColumn, styles.tabs]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name}
            isSelected={index === state.index}
            badgeCount={route.name === 'favourites' ? changedCount : 0}
            onPress={() => selectTab(route, index === state.index)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { flexGrow: 1, minWidth: '17%', alignItems: 'center', gap: 2, paddingVertical: 6 },
  indicator: { paddingHorizontal: 14, paddingVertical: 2, borderRadius: 16 },
  badge: {
    position: 'absolute',
    top: -2,
    right: SPACING.xs,
    minWidth: 16,
    minHeight: 16,
    paddingHorizontal: SPACING.xs,
    borderRadius: 12,
    alignItems: 'center',
  },
});
