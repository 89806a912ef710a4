import { strToU8, zipSync } from 'fflate';

const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export const formatCellXml = (reference, value) =>
  typeof value === 'number'
    ? `<c r="${reference}"><v>${value}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;

const formatRowXml = (row, rowIndex) =>
  `<row r="${rowIndex + 1}">${row
    .map((value, index) =>
      formatCellXml(`${String.fromCharCode(65 + index)}${rowIndex + 1}`, value),
    )
    .join('')}</row>`;

/** Builds an .xlsx file. Each value of `sheets` is a list of rows, or the XML of its rows. */
export function createWorkbook(sheets) {
  const names = Object.keys(sheets);
  const files = {
    'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${names
      .map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`)
      .join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names
      .map(
        (_, index) =>
          `<Relationship Id="rId${index}" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
      )
      .join('')}</Relationships>`,
  };
  Object.values(sheets).forEach((rows, index) => {
    const rowsXml = typeof rows === 'string' ? rows : rows.map(formatRowXml).join('');
    files[`xl/worksheets/sheet${index}.xml`] =
      `<worksheet xmlns="${SPREADSHEET_NAMESPACE}"><sheetData>${rowsXml}</sheetData></worksheet>`;
  });
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])),
    { level: 1 },
  );
}
