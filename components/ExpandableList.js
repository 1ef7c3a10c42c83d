import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExpandButton } from './ExpandButton.js';

/** Shows the first `collapsedCount` of `children` in `Container`, with a button for the others. */
export function ExpandableList({ Container = View, collapsedCount, children, ...containerProps }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Container {...containerProps}>
        {isExpanded ? children : children.slice(0, collapsedCount)}
      </Container>
      {children.length > collapsedCount && (
        <ExpandButton
          label={t('common.showAll', { count: children.length })}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </View>
  );
}
