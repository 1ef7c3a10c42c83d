import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { useCatalogue } from '../../context/StoresContext.js';
import { findCrossReferences, getSuccessorId } from '../../lib/content/crossReferences.js';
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

/** A link to the table that replaced `table`, or else to the one that covers its subject. */
export function SuccessorLink({ table }) {
  const successorId = getSuccessorId(table);
  const labelKey = table.replacedById ? 'table.replacedBy' : 'table.sameSubject';
  return successorId && <TableLink tableId={successorId} labelKey={labelKey} />;
}
