import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../constants/spacing.js';
import { layout } from '../constants/styles.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A pressable row of a CardGroup. `frenchPart` is 'title' or 'description', if one is French. */
export function ListRow({
  title,
  description,
  frenchPart,
  icon,
  iconColor,
  trailingIcon = 'chevron-right',
  ...props
}) {
  const { isLargeText } = useTheme();
  return (
    <Touchable style={[layout.row, styles.row]} {...props}>
      {icon && !isLargeText && <Icon name={icon} color={iconColor} />}
      <View style={layout.fill}>
        <AppText variant={description ? 'strong' : 'body'} isFrench={frenchPart === 'title'}>
          {title}
        </AppText>
        {description && (
          <AppText variant="small" color="muted" isFrench={frenchPart === 'description'}>
            {description}
          </AppText>
        )}
      </View>
      <Icon name={trailingIcon} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, padding: SPACING.md, paddingLeft: SPACING.lg },
});
