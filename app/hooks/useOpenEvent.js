import { useCatalogue } from '../../context/StoresContext.js';
import { useOpenOfficialText } from './useOpenOfficialText.js';
import { useOpenTable } from './useOpenTable.js';

/** Returns `openEvent(event)`, which opens its table, or the official text of an absent table. */
export function useOpenEvent() {
  const { getTable } = useCatalogue();
  const openTable = useOpenTable();
  const openOfficialText = useOpenOfficialText();
  return ({ tableId, url }) =>
    url && !getTable(tableId) ? openOfficialText(url) : openTable(tableId);
}
