import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { IconButton } from '../../components/Button.js';
import { Icon } from '../../components/Icon.js';
import { RADIUS, SPACING } from '../../constants/spacing.js';
import { layout } from '../../constants/styles.js';
import { TYPOGRAPHY } from '../../constants/typography.js';
import { useAppStore } from '../../context/StoresContext.js';

export const SearchField = memo(function SearchField() {
  const { t } = useTranslation();
  const { colors, dark, isLargeText } = useTheme();
  const { query, scheme, browseTarget, setQuery, clearSearch } = useAppStore('search');
  const recordSearch = useAppStore('history', (state) => state.recordSearch);
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.primary : colors.outline;
  return (
    <View style={[layout.listPage, styles.container]}>
      <View style={[layout.row, styles.field, { backgroundColor: colors.card, borderColor }]}>
        {!isLargeText && <Icon name="magnify" />}
        <TextInput
          role="searchbox"
          aria-label={t('search.fieldLabel')}
          placeholder={t(isLargeText ? 'tab.search' : 'search.placeholder')}
          placeholderTextColor={colors.muted}
          value={query}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          keyboardAppearance={dark ? 'dark' : 'light'}
          style={[styles.input, { color: colors.text }]}
          onChangeText={setQuery}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={() => recordSearch(query, scheme)}
        />
        {Boolean(query || browseTarget) && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('search.clear')}
            onPress={clearSearch}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingTop: 0 },
  field: { paddingLeft: SPACING.md, borderWidth: 1, borderRadius: RADIUS.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: SPACING.sm,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    // The border of the field shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
