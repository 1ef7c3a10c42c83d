import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '../constants/spacing.js';
import { parseTableId } from '../lib/content/tableId.js';
import { truncateText } from '../lib/truncateText.js';
import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { TableBadges } from './TableBadges.js';
import { Touchable } from './Touchable.js';

/**
 * A table in a list. `children` are part of the pressable area; `action` (top right) and `footer`
 * are controls of their own, outside it.
 */
export function TableCard({
  tableId,
  title,
  status,
  badge,
  action,
  footer,
  children,
  testID,
  ...props
}) {
  const { t } = useTranslation();
  const { scheme, number } = parseTableId(tableId);
  return (
    <Card isFlush testID={testID}>
      <Touchable style={[styles.content, footer && styles.contentAboveFooter]} {...props}>
        <AppText variant="heading" style={action && styles.besideAction}>
          {t('table.name', { number })}
        </AppText>
        <TableBadges scheme={scheme} status={status}>
          {badge}
        </TableBadges>
        {title && <AppText isFrench>{truncateText(title)}</AppText>}
        {children}
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.md, gap: 6 },
  contentAboveFooter: { paddingBottom: 0 },
  besideAction: { marginRight: MIN_TARGET_SIZE - SPACING.md },
  action: { position: 'absolute', top: 2, right: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg },
});
