import { once } from "node:events"
import { posix } from "node:path"
import { Writable } from "node:stream"
import { pipeline } from "node:stream/promises"
import { promisify } from "node:util"
import { crc32 } from "node:zlib"
import { parse } from "csv-parse"
import yauzl, { type Entry, type ZipFile } from "yauzl"
import { OperatorError, rootCause } from "../../../core/errors.ts"
import type { ImportReport } from "./report.ts"

/** Gives a row's cell by its column's name, trimmed, or "" where there is none. */
type Row = (column: string) => string

export type Archive = {
  report: ImportReport
  has: (table: string) => boolean
  /** Streams a table, and returns how many rows it has. A table that is absent has none. */
  forEachRow: (
    table: string,
    requiredColumns: string[],
    visit: (row: Row) => void,
  ) => Promise<number>
}

const CSV_OPTIONS = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_empty_values: true,
}

const CONTROL_CHARACTERS = /\p{Cc}+/gu

async function* verifiedText(bytes: AsyncIterable<Buffer>, entry: Entry): AsyncGenerator<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true })
  let checksum = 0
  for await (const chunk of bytes) {
    checksum = crc32(chunk, checksum)
    yield decoder.decode(chunk, { stream: true })
  }
  if (checksum !== entry.crc32) throw new Error("it is damaged")
  yield decoder.decode()
}

/** The files beside stops.txt, which is inside a folder when someone zipped the folder. */
const listTables = async (zip: ZipFile): Promise<Map<string, Entry>> => {
  const entries: Entry[] = []
  zip.on("entry", (entry: Entry) => {
    entries.push(entry)
    zip.readEntry()
  })
  const ended = once(zip, "end")
  zip.readEntry()
  await ended
  const nameOf = ({ fileName }: Entry): string => posix.basename(fileName).toLowerCase()
  const [folder] = entries
    .filter((entry) => nameOf(entry) === "stops.txt")
    .map(({ fileName }) => posix.dirname(fileName))
    .sort((a, b) => a.length - b.length)
  const beside = entries.filter(({ fileName }) => posix.dirname(fileName) === folder)
  return new Map(beside.map((entry) => [nameOf(entry), entry]))
}

const readHeader = (cells: string[], requiredColumns: string[]): string[] => {
  const header = cells.map((cell) => cell.trim().toLowerCase())
  const missing = requiredColumns.filter((column) => !header.includes(column))
  if (missing.length > 0) {
    const firstLine = JSON.stringify(cells.join(",").slice(0, 100))
    throw new Error(
      `expected a comma-separated header with ${missing.join(", ")}, found ${firstLine}`,
    )
  }
  return header
}

export const openArchive = async (bytes: Buffer, report: ImportReport): Promise<Archive> => {
  const open = promisify<Buffer, yauzl.Options, ZipFile>(yauzl.fromBuffer)
  const zip = await open(bytes, { lazyEntries: true })
  const tables = await listTables(zip)

  const forEachRecord = async (entry: Entry, visit: (cells: string[]) => void): Promise<void> => {
    const source = await promisify(zip.openReadStream.bind(zip))(entry)
    const sink = new Writable({
      objectMode: true,
      write: (cells: string[], _encoding, done) => {
        try {
          visit(cells)
          done()
        } catch (error) {
          done(rootCause(error))
        }
      },
    })
    await pipeline(verifiedText(source, entry), parse(CSV_OPTIONS), sink)
  }

  const forEachRow: Archive["forEachRow"] = async (table, requiredColumns, visit) => {
    const entry = tables.get(table)
    if (!entry) return 0
    let header: string[] | undefined
    let rows = 0
    await forEachRecord(entry, (cells) => {
      const columns = header
      if (!columns) {
        header = readHeader(cells, requiredColumns)
        return
      }
      rows += 1
      if (cells.length > columns.length && cells.slice(columns.length).join("").trim()) {
        return report.skipped(`rows of ${table} with more cells than columns`, cells.join(","))
      }
      visit(
        (column) => cells[columns.indexOf(column)]?.replace(CONTROL_CHARACTERS, " ").trim() ?? "",
      )
    }).catch((error: unknown) => {
      const { code, message } = rootCause(error)
      const hint = code === "ERR_ENCODING_INVALID_ENCODED_DATA" ? ". Save the file as UTF-8." : ""
      throw new OperatorError(`${table} cannot be read: ${message}${hint}`)
    })
    report.progress(`${table}: ${rows} rows`)
    return rows
  }

  return { report, has: (table) => tables.has(table), forEachRow }
}
