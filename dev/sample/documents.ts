// The smallest real documents of each kind.
import { strToU8, zipSync } from 'fflate';

/** One page of plain ASCII lines, without brackets. The first is its heading. */
export function pdfOf([heading, ...lines]: string[]) {
  const text = `BT /F 22 Tf 60 770 Td 26 TL (${heading}) Tj /F 13 Tf T* ${lines.map(line => `(${line}) '`).join(' ')} ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>>',
    `<</Length ${text.length}>>\nstream\n${text}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return Buffer.from(
    `${body}${table}trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`,
  );
}

const SCHEMAS = 'http://schemas.openxmlformats.org';
const LINKS = `${SCHEMAS}/officeDocument/2006/relationships`;

const linkTo = (type: string, target: string) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships"><Relationship Id="r1" Type="${LINKS}/${type}" Target="${target}"/></Relationships>`;

/** The first part is the main one. */
function officeFile(parts: { path: string; type?: string; xml: string }[]) {
  const overrides = parts
    .filter(({ type }) => type)
    .map(
      ({ path, type }) =>
        `<Override PartName="/${path}" ContentType="application/vnd.openxmlformats-officedocument.${type}+xml"/>`,
    );
  const files = [
    {
      path: '[Content_Types].xml',
      xml: `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${overrides.join('')}</Types>`,
    },
    { path: '_rels/.rels', xml: linkTo('officeDocument', parts[0].path) },
    ...parts,
  ];
  return Buffer.from(
    zipSync(
      Object.fromEntries(files.map(({ path, xml }) => [path, strToU8(xml)])),
    ),
  );
}

export const docxOf = (lines: string[]) =>
  officeFile([
    {
      path: 'word/document.xml',
      type: 'wordprocessingml.document.main',
      xml: `<document xmlns="${SCHEMAS}/wordprocessingml/2006/main"><body>${lines.map(line => `<p><r><t>${line}</t></r></p>`).join('')}</body></document>`,
    },
  ]);

const rowOf = (cells: string[]) =>
  `<row>${cells.map(cell => `<c t="inlineStr"><is><t>${cell}</t></is></c>`).join('')}</row>`;

export const xlsxOf = (rows: string[][]) =>
  officeFile([
    {
      path: 'xl/workbook.xml',
      type: 'spreadsheetml.sheet.main',
      xml: `<workbook xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${LINKS}"><sheets><sheet name="Sheet1" sheetId="1" r:id="r1"/></sheets></workbook>`,
    },
    {
      path: 'xl/_rels/workbook.xml.rels',
      xml: linkTo('worksheet', 'sheet.xml'),
    },
    {
      path: 'xl/sheet.xml',
      type: 'spreadsheetml.worksheet',
      xml: `<worksheet xmlns="${SCHEMAS}/spreadsheetml/2006/main"><sheetData>${rows.map(rowOf).join('')}</sheetData></worksheet>`,
    },
  ]);
