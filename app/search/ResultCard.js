import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExpandButton } from '../../components/ExpandButton.js';
import { TableCard } from '../../components/TableCard.js';
import { layout } from '../../constants/styles.js';
import { useCatalogue } from '../../context/StoresContext.js';
import { FavouriteStar } from '../favourites/FavouriteStar.js';
import { TableLink } from '../table/TableLink.js';
import { MatchReason, ReasonList } from './MatchReason.js';

export const ResultCard = memo(function ResultCard({ result, onOpen }) {
  const { tableId, matches, score } = result;
  const { t } = useTranslation();
  const { getTable, getStatus } = useCatalogue();
  const [expandedResult, setExpandedResult] = useState(null);
  const isExpanded = expandedResult === result;
  const { title, replacedById } = getTable(tableId);
  const hasMatches = matches.length > 0;

  const footer = (hasMatches || replacedById) && (
    <>
      {replacedById && <TableLink labelKey="table.replacedBy" tableId={replacedById} />}
      {hasMatches && (
        <ExpandButton
          color="muted"
          label={t('reason.expand', { count: matches.length, score })}
          isExpanded={isExpanded}
          onChange={(value) => setExpandedResult(value ? result : null)}
        />
      )}
      {hasMatches && isExpanded && <ReasonList matches={matches} />}
    </>
  );
  return (
    <View style={layout.listItem}>
      <TableCard
        testID={`result-${tableId}`}
        tableId={tableId}
        title={title}
        status={getStatus(tableId)}
        action={<FavouriteStar tableId={tableId} />}
        footer={footer}
        onPress={() => onOpen(result)}
      >
        {hasMatches && <MatchReason match={matches[0]} />}
      </TableCard>
    </View>
  );
});
