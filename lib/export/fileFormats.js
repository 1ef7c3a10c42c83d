import Papa from 'papaparse';

function formatCsv({ title, properties, columns, rows, warnings, disclaimer }, language) {
  const lines = [
    [title],
    ...properties,
    ...warnings.map((warning) => [warning]),
    [],
    columns,
    ...rows.map((row) => row.map((cell) => [cell].flat().join(' | '))),
    [],
    [disclaimer],
  ];
  return Papa.unparse(lines, { delimiter: language === 'fr' ? ';' : ',', escapeFormulae: true });
}

function formatPlainText({ title, properties, columns, rows, warnings, disclaimer }, language) {
  const colon = language === 'fr' ? ' :' : ':';
  const formatProperties = (entries) =>
    entries
      .filter(([, value]) => value.length > 0)
      .map(([name, value]) =>
        Array.isArray(value) ? [name + colon, ...value].join('\n  - ') : `${name}${colon} ${value}`,
      )
      .join('\n');
  return [
    title,
    formatProperties(properties),
    ...warnings,
    ...rows.map((row) => formatProperties(row.map((cell, index) => [columns[index], cell]))),
    disclaimer,
  ].join('\n\n');
}

/** `filePrefix` goes into a file but not onto the clipboard: Excel needs the BOM to read UTF-8. */
export const FILE_FORMATS = {
  csv: { extension: 'csv', filePrefix: Papa.BYTE_ORDER_MARK, formatReport: formatCsv },
  text: { extension: 'txt', filePrefix: '', formatReport: formatPlainText },
};
