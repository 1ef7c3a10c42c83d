import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Heading } from '../../components/AppText.js';
import { SPACING } from '../../constants/spacing.js';
import { DiseaseRowCard } from './DiseaseRowCard.js';
import { WorkList } from './WorkList.js';

/** A heading longer than this states conditions, and is set like the text of a row. */
const MAX_PROMINENT_HEADING_LENGTH = 120;

/** Displays one item of createTableOutline. */
export const OutlineItem = memo(function OutlineItem({ item, isMatched, onShowWorks }) {
  if (item.type === 'works') return <WorkList item={item} />;
  if (item.type === 'row') {
    return <DiseaseRowCard item={item} isMatched={isMatched} onShowWorks={onShowWorks} />;
  }
  const isTopLevel = item.level === 0;
  const isProminent = isTopLevel && item.text.length <= MAX_PROMINENT_HEADING_LENGTH;
  return (
    <Heading
      isFrench
      level={item.level + 3}
      variant={isProminent ? 'heading' : 'strong'}
      color={isTopLevel ? 'primary' : 'text'}
      style={isTopLevel && styles.topLevel}
    >
      {item.text}
    </Heading>
  );
});

const styles = StyleSheet.create({ topLevel: { marginTop: SPACING.sm } });
