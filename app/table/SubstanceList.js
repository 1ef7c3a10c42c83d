import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Section } from '../../components/layout/Section.js';
import { useCatalogue } from '../../context/StoresContext.js';

const INITIAL_COUNT = 6;
const PAGE_SIZE = 100;

/** Lists the substances of `tableId`: those that it names, then the members of its classes. */
function listSubstances(substances, tableId) {
  const linked = substances.filter((substance) => substance.tableIds.includes(tableId));
  const named = linked.filter(({ links }) =>
    links.some((link) => link.tableId === tableId && !link.className),
  );
  return [...new Set([...named, ...linked])];
}

export function SubstanceList({ tableId }) {
  const { t } = useTranslation();
  const { substances } = useCatalogue();
  const linkedSubstances = useMemo(
    () => listSubstances(substances, tableId),
    [substances, tableId],
  );
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  const totalCount = linkedSubstances.length;
  if (totalCount === 0) return null;
  return (
    <Section title={t('table.substances', { total: totalCount })}>
      <AppText variant="small" color="muted">
        {t('table.substancesHelp')}
      </AppText>
      <Card>
        {linkedSubstances.slice(0, visibleCount).map(({ id, name, casNumbers }) => (
          <AppText key={id} testID="substance" isFrench selectable variant="label">
            {name}
            {casNumbers.length > 0 && (
              <AppText variant="small" color="muted">{`\nCAS ${casNumbers.join(', ')}`}</AppText>
            )}
          </AppText>
        ))}
      </Card>
      {totalCount > visibleCount && (
        <Button
          mode="text"
          icon="chevron-down"
          label={t('table.moreSubstances', { count: totalCount - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
