import { useTranslation } from 'react-i18next';

import { Button } from './Button.js';

/** Expands or collapses the content beside it. `label` names the expansion. */
export function ExpandButton({ label, isExpanded, onChange, ...props }) {
  const { t } = useTranslation();
  return (
    <Button
      mode="text"
      icon={isExpanded ? 'chevron-up' : 'chevron-down'}
      label={isExpanded ? t('common.showLess') : label}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      {...props}
    />
  );
}
