import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { useCatalogue } from '../../context/StoresContext.js';
import { findCrossReferences } from '../../lib/content/crossReferences.js';
import { parseTableId } from '../../lib/content/tableId.js';
import { useOpenTable } from '../hooks/useOpenTable.js';

export function TableLink({ tableId, labelKey = 'table.open' }) {
  const { t } = useTranslation();
  const openTable = useOpenTable();
  return (
    <Button
      role="link"
      mode="text"
      icon="arrow-right"
      label={t(labelKey, parseTableId(tableId))}
      onPress={() => openTable(tableId)}
    />
  );
}

/** A link to each installed table that `text`, from the table `tableId`, cites. */
export function CrossReferenceLinks({ text, tableId }) {
  const { getTable } = useCatalogue();
  return findCrossReferences(text, tableId)
    .filter(getTable)
    .map((citedId) => <TableLink key={citedId} tableId={citedId} />);
}

/** Returns the TableLink props of the table that replaced `table` or covers its subject, or null. */
export function getSuccessor(table) {
  if (table?.replacedById) return { tableId: table.replacedById, labelKey: 'table.replacedBy' };
  if (table?.relatedTableId)
    return { tableId: table.relatedTableId, labelKey: 'table.sameSubject' };
  return null;
}
