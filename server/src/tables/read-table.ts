import { OperatorError } from "../core/errors.ts"
import { findMonthFirstDateIndex } from "./date-time.ts"
import { createHeaderMatcher, type HeaderMatch, type TableSchema } from "./header.ts"
import { readSheets, type Sheet } from "./sheets.ts"

const MAX_REPORTED_ERRORS = 20
const MAX_REPORTED_VALUE_LENGTH = 80

/** What spreadsheets and databases write for an empty cell. */
const EMPTY_CELL_PATTERN = /^([-–—]+|#?n\/a|null)$/i

/** A row's trimmed text by column. A column that the file lacks is an empty string. */
export type TableRow<Column extends string> = Record<Column, string>

/** Thrown by a row parser. `readTable` adds the header, the value and the row number. */
export class CellError extends Error {
  constructor(
    readonly column: string,
    reason: string,
  ) {
    super(reason)
  }
}

type DataRow<Column extends string> = {
  /** `row 7`, or `row 7 of sheet "Mart"` */
  location: string
  values: TableRow<Column>
  /** The row has values beyond the header's last cell, so its columns may have shifted. */
  hasExtraCells: boolean
}

const normalizeCell = (cell: string): string =>
  cell
    .normalize("NFC")
    .replace(/\p{Cf}/gu, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim()
    .replace(EMPTY_CELL_PATTERN, "")

const createHeaderError = <Column extends string>(
  path: string,
  { headers }: TableSchema<Column>,
  missingGroups: Column[][],
): OperatorError => {
  const names = missingGroups.map((group) => group.map((column) => headers[column][0]).join(" or "))
  return new OperatorError(
    `Cannot read ${path}: no header row has the required columns. Missing: ${names.join(", ")}.`,
  )
}

/** The non-empty rows below a header row. Rows above a sheet's first header are titles. */
const extractDataRows = <Column extends string>(
  path: string,
  sheets: Sheet[],
  schema: TableSchema<Column>,
): DataRow<Column>[] => {
  const matchHeader = createHeaderMatcher(schema)
  const columns = Object.keys(schema.headers) as Column[]
  const dataRows: DataRow<Column>[] = []
  let missingGroups = schema.requiredGroups

  for (const sheet of sheets) {
    const sheetSuffix = sheets.length > 1 ? ` of sheet "${sheet.name}"` : ""
    let header: (HeaderMatch<Column> & { cellCount: number }) | undefined
    for (const [rowIndex, rawCells] of sheet.rows.entries()) {
      const cells = rawCells.map(normalizeCell)
      const match = matchHeader(cells)
      if (match.missingGroups.length < missingGroups.length) missingGroups = match.missingGroups
      if (match.missingGroups.length === 0) {
        header = { ...match, cellCount: cells.length }
      } else if (header && cells.some(Boolean)) {
        const { indexesByColumn, cellCount } = header
        const entries = columns.map((column) => [
          column,
          cells[indexesByColumn.get(column) ?? -1] ?? "",
        ])
        dataRows.push({
          location: `row ${rowIndex + 1}${sheetSuffix}`,
          values: Object.fromEntries(entries) as TableRow<Column>,
          hasExtraCells: cells.slice(cellCount).some(Boolean),
        })
      }
    }
  }

  if (missingGroups.length > 0) throw createHeaderError(path, schema, missingGroups)
  return dataRows
}

const assertDayFirstDates = (path: string, dataRows: DataRow<string>[]): void => {
  const cells = dataRows.flatMap(({ location, values }) =>
    Object.values(values).map((text) => ({ location, text })),
  )
  const cell = cells[findMonthFirstDateIndex(cells.map(({ text }) => text))]
  if (!cell) return
  throw new OperatorError(
    `Nothing was imported from ${path}.\nAmbiguous date "${cell.text}" in ${cell.location}: the file's dates appear to be month-first. Write them as DD.MM.YYYY.`,
  )
}

const createRowsError = (path: string, messages: string[]): OperatorError => {
  const lines = [`Nothing was imported from ${path}.`, ...messages.slice(0, MAX_REPORTED_ERRORS)]
  if (messages.length > MAX_REPORTED_ERRORS) lines.push(`Invalid rows in all: ${messages.length}.`)
  return new OperatorError(lines.join("\n"))
}

/**
 * Reads a CSV or XLSX file and parses each data row. `parseRow` returns `undefined` to skip a row
 * and throws `CellError` to reject it. Any rejected row makes this throw an `OperatorError`.
 */
export const readTable = async <Column extends string, Result>(
  path: string,
  schema: TableSchema<Column>,
  parseRow: (row: TableRow<Column>) => Result | undefined,
): Promise<Result[]> => {
  const matchHeader = createHeaderMatcher(schema)
  const sheets = await readSheets(path, (cells) => matchHeader(cells).indexesByColumn.size)
  const dataRows = extractDataRows(path, sheets, schema)
  assertDayFirstDates(path, dataRows)

  const results: Result[] = []
  const messages: string[] = []
  for (const { location, values, hasExtraCells } of dataRows) {
    if (hasExtraCells) {
      messages.push(
        `More cells than headers in ${location}: quote values that contain the delimiter`,
      )
      continue
    }
    try {
      const result = parseRow(values)
      if (result !== undefined) results.push(result)
    } catch (error) {
      if (!(error instanceof CellError)) throw error
      const column = error.column as Column
      const [header] = schema.headers[column]
      const value = values[column].slice(0, MAX_REPORTED_VALUE_LENGTH)
      const subject = value ? `Invalid ${header} "${value}"` : `Missing ${header}`
      messages.push(`${subject} in ${location}: ${error.message}`)
    }
  }
  if (messages.length > 0) throw createRowsError(path, messages)
  if (results.length === 0) throw createRowsError(path, ["There are no rows below the header."])
  return results
}
