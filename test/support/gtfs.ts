import { strToU8, zipSync } from "fflate"

type Row = Record<string, string | number | undefined>

/** Rows by table name, without ".txt". A string is the file's exact text. */
export type GtfsTables = Record<string, Row[] | string | undefined>

const cellOf = (value: Row[string] = ""): string =>
  /[",\n]/.test(String(value)) ? `"${String(value).replaceAll('"', '""')}"` : String(value)

export const csvOf = (rows: Row[]): string => {
  const names = new Set<string>()
  for (const row of rows) for (const name in row) names.add(name)
  const columns = [...names]
  const lines = rows.map((row) => columns.map((column) => cellOf(row[column])).join(","))
  return [columns.join(","), ...lines].join("\n")
}

/** A GTFS file in memory, for `readGtfs`. */
export const gtfsZip = (tables: GtfsTables, folder = ""): Buffer => {
  const files = Object.entries(tables).flatMap(([name, rows]) =>
    rows === undefined
      ? []
      : [[`${folder}${name}.txt`, strToU8(typeof rows === "string" ? rows : csvOf(rows))] as const],
  )
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }))
}
