import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../../constants/spacing.js';
import { layout } from '../../constants/styles.js';
import { Heading } from '../AppText.js';
import { IconButton } from '../Button.js';

export function ScreenHeader({ title, onBack, actions }) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const variant = onBack ? 'heading' : 'title';
  return (
    <View style={[layout.centeredColumn, styles.header, !onBack && styles.rootHeader]}>
      {onBack && (
        <IconButton icon="chevron-left" color="primary" label={t('common.back')} onPress={onBack} />
      )}
      <Heading
        level={1}
        variant={isLargeText ? 'label' : variant}
        color="primary"
        style={layout.fill}
      >
        {title}
      </Heading>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 52, padding: SPACING.xs },
  rootHeader: { paddingLeft: SPACING.lg },
});
