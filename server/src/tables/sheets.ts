import { readFile, stat } from "node:fs/promises"
import { extname } from "node:path"
import { DAY, MINUTE } from "@meydan/contracts"
import { parse } from "csv-parse/sync"
import readExcelFile from "read-excel-file/node"
import { OperatorError, rootCause } from "../core/errors.ts"

/** `rows` includes empty rows, so that index + 1 is the row number that a spreadsheet shows. */
export type Sheet = { name?: string; rows: string[][] }

/** How many of `cells` are known column headers. */
type HeaderCounter = (cells: string[]) => number

const MAX_FILE_MEGABYTES = 20
const DELIMITERS = [",", ";", "\t", "|"]
const DELIMITER_SAMPLE_LINE_COUNT = 50
const SAVE_AS_HINT = 'In Excel, choose File > Save As > "CSV UTF-8" or "Excel Workbook (.xlsx)".'

/** Excel stores a time without a date on its epoch day, which is in 1899 or 1904. */
const FIRST_DATED_YEAR = 1905

const decodeUtf8 = (bytes: Buffer): string => {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes)
  } catch {
    throw new OperatorError(`the text is not UTF-8. ${SAVE_AS_HINT}`)
  }
}

/** Chooses the delimiter that splits a line into the most known headers. */
const detectDelimiter = (text: string, countHeaders: HeaderCounter): string => {
  let best = { delimiter: ",", headerCount: 0 }
  for (const line of text.split(/[\r\n]+/, DELIMITER_SAMPLE_LINE_COUNT)) {
    for (const delimiter of DELIMITERS) {
      const headerCount = countHeaders(line.split(delimiter))
      if (headerCount > best.headerCount) best = { delimiter, headerCount }
    }
  }
  return best.delimiter
}

const parseCsv = (text: string, countHeaders: HeaderCounter): string[][] =>
  parse(text, {
    delimiter: detectDelimiter(text, countHeaders),
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  })

/** Excel's date serials are floats, so 08:30 can arrive as 08:29:59.999. */
const roundToMinute = (date: Date): Date => new Date(Math.round(date.getTime() / MINUTE) * MINUTE)

const isDateWithTime = (cell: unknown): boolean =>
  cell instanceof Date &&
  cell.getUTCFullYear() >= FIRST_DATED_YEAR &&
  roundToMinute(cell).getTime() % DAY !== 0

/** A date cell holds wall-clock time in its UTC fields. */
const formatDateCell = (cell: Date, includeTime: boolean): string => {
  const text = roundToMinute(cell).toISOString()
  if (cell.getUTCFullYear() < FIRST_DATED_YEAR) return text.slice(11, 16)
  return includeTime ? text.slice(0, 16).replace("T", " ") : text.slice(0, 10)
}

/** A date cell at 00:00 means midnight if another date in its row has a time, else a date alone. */
const formatExcelRow = (cells: unknown[]): string[] => {
  const includeTime = cells.some(isDateWithTime)
  return cells.map((cell) => {
    if (cell instanceof Date) return formatDateCell(cell, includeTime)
    return typeof cell === "string" || typeof cell === "number" ? String(cell) : ""
  })
}

const parseXlsx = async (bytes: Buffer): Promise<Sheet[]> =>
  (await readExcelFile(bytes)).map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map(formatExcelRow),
  }))

/** Reads a CSV file as one sheet, or every sheet of an XLSX workbook, with all cells as text. */
export const readSheets = async (path: string, countHeaders: HeaderCounter): Promise<Sheet[]> => {
  try {
    if ((await stat(path)).size > MAX_FILE_MEGABYTES * 1024 * 1024) {
      throw new OperatorError(`the file exceeds ${MAX_FILE_MEGABYTES} MB. Split it into parts.`)
    }
    const bytes = await readFile(path)
    if (extname(path).toLowerCase() === ".xlsx") return await parseXlsx(bytes)
    return [{ rows: parseCsv(decodeUtf8(bytes), countHeaders) }]
  } catch (error) {
    throw new OperatorError(`Cannot read ${path}: ${rootCause(error).message}`)
  }
}
