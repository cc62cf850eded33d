import { DAY } from "@meydan/contracts"
import { strToU8, zipSync } from "fflate"
import { writeTemporaryFile } from "./temporary-file.ts"

export const writeCsv = (...lines) => writeTemporaryFile("table.csv", lines.join("\n"))

const EXCEL_EPOCH_DAY = "1899-12-30"

/** A date-formatted cell, from `2026-08-16`, `2026-08-16T08:30` or `08:30`. */
export const createDateCell = (text) => {
  const dateTime = text.includes("-") ? text : `${EXCEL_EPOCH_DAY}T${text}`
  const epochMs = Date.parse(dateTime.includes("T") ? `${dateTime}Z` : dateTime)
  return { serial: (epochMs - Date.parse(EXCEL_EPOCH_DAY)) / DAY }
}

const buildCellXml = (cell, reference) => {
  if (typeof cell === "number") return `<c r="${reference}"><v>${cell}</v></c>`
  if (typeof cell === "object") return `<c r="${reference}" s="1"><v>${cell.serial}</v></c>`
  return `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`
}

const buildSheetXml = (rows) => {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((cell, index) =>
      buildCellXml(cell, `${"ABCDEFGHIJ"[index]}${rowIndex + 1}`),
    )
    return `<row r="${rowIndex + 1}">${cellsXml.join("")}</row>`
  })
  return `<worksheet><sheetData>${rowsXml.join("")}</sheetData></worksheet>`
}

const buildRelationshipXml = (type, id, target) =>
  `<Relationship Id="${id}" Target="${target}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}"/>`

/** Writes a minimal workbook from `{ sheetName: rows }`. */
export const writeXlsx = (rowsBySheet) => {
  const names = Object.keys(rowsBySheet)
  const sheetsXml = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="sheet${index}"/>`,
  )
  const relationshipsXml = names.map((_, index) =>
    buildRelationshipXml("worksheet", `sheet${index}`, `worksheets/sheet${index}.xml`),
  )
  const files = [
    ["xl/workbook.xml", `<workbook xmlns:r="r"><sheets>${sheetsXml.join("")}</sheets></workbook>`],
    [
      "xl/_rels/workbook.xml.rels",
      `<Relationships>${relationshipsXml.join("")}${buildRelationshipXml("styles", "styles", "styles.xml")}</Relationships>`,
    ],
    [
      "xl/styles.xml",
      `<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>`,
    ],
    ...names.map((name, index) => [
      `xl/worksheets/sheet${index}.xml`,
      buildSheetXml(rowsBySheet[name]),
    ]),
  ]
  const entries = files.map(([path, xml]) => [path, strToU8(xml)])
  return writeTemporaryFile("table.xlsx", zipSync(Object.fromEntries(entries)))
}
