import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText.js';
import { CardGroup } from '../../components/Card.js';
import { Section } from '../../components/layout/Section.js';
import { ListRow } from '../../components/ListRow.js';
import { useCatalogue } from '../../context/StoresContext.js';
import { truncateText } from '../../lib/truncateText.js';
import { useOpenTable } from '../hooks/useOpenTable.js';
import { Footnotes } from './Footnotes.js';
import { SourceLink } from './SourceLink.js';
import { SubstanceList } from './SubstanceList.js';

/** What follows the rows: notes, equivalent tables, substances, dates and references. */
export function TableDetails({ table, notes }) {
  const { id, createdOn, lastAmendedOn, equivalentTableIds } = table;
  const { t } = useTranslation();
  const { getTable, getPendingEvents } = useCatalogue();
  const openTable = useOpenTable();
  const references = [
    ...getPendingEvents(id).map(({ refLabel, url }) => ({ label: refLabel, url })),
    ...table.references,
  ];
  return (
    <>
      {notes.length > 0 && (
        <Section title={t('table.notes')}>
          <Footnotes notes={notes} tableId={id} />
        </Section>
      )}
      {equivalentTableIds.length > 0 && (
        <Section title={t('table.equivalents')}>
          <CardGroup>
            {equivalentTableIds.map(getTable).map((other) => (
              <ListRow
                key={other.id}
                role="link"
                title={t('table.fullName', { scheme: other.scheme, number: other.number })}
                description={truncateText(other.title)}
                frenchPart="description"
                onPress={() => openTable(other.id)}
              />
            ))}
          </CardGroup>
        </Section>
      )}
      <SubstanceList table={table} />
      {(createdOn || lastAmendedOn || references.length > 0) && (
        <Section title={t('table.references')}>
          {createdOn && <AppText>{t('event.created', { date: createdOn })}</AppText>}
          {lastAmendedOn && <AppText>{t('table.lastAmendedOn', { date: lastAmendedOn })}</AppText>}
          {references.map((reference, index) => (
            <SourceLink key={index} label={reference.label} url={reference.url} />
          ))}
        </Section>
      )}
    </>
  );
}
