import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText.js';
import { Section } from '../../components/layout/Section.js';

/** Introduces the rows of a table, so that no reader gives up a valid claim by misreading them. */
export function CriteriaHelp() {
  const { t } = useTranslation();
  return (
    <Section title={t('table.criteria')}>
      <AppText variant="small" color="muted">
        {`${t('table.delayHelp')} ${t('table.committeeHelp')}`}
      </AppText>
    </Section>
  );
}
