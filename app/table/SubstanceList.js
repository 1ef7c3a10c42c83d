import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Section } from '../../components/layout/Section.js';
import { useCatalogue } from '../../context/StoresContext.js';
import { listTableSubstances } from '../../lib/content/tableSubstances.js';

const INITIAL_COUNT = 6;
const PAGE_SIZE = 100;

export function SubstanceList({ table }) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const linkedSubstances = useMemo(() => listTableSubstances(catalogue, table), [catalogue, table]);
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
