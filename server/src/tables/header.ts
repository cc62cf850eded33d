import { fold } from "@meydan/contracts"

export type TableSchema<Column extends string> = {
  /** The accepted header texts of each column. Error messages use the first. */
  headers: Record<Column, [string, ...string[]]>
  /** The header row must contain at least one column of each group. */
  requiredGroups: Column[][]
}

/** Ignores letter case, accents, punctuation and a note in parentheses. */
const normalizeHeader = (text: string): string =>
  fold(text)
    .replace(/\([^()]*\)/g, "")
    .replace(/[^a-z0-9]/g, "")

export type HeaderMatch<Column extends string> = {
  indexesByColumn: Map<Column, number>
  /** Empty if the cells are a complete header row. */
  missingGroups: Column[][]
}

/** Returns a function that interprets any row as a header. Unknown columns are ignored. */
export const createHeaderMatcher = <Column extends string>({
  headers,
  requiredGroups,
}: TableSchema<Column>): ((cells: string[]) => HeaderMatch<Column>) => {
  const columnsByHeader = new Map<string, Column>()
  for (const column of Object.keys(headers) as Column[]) {
    for (const header of headers[column]) columnsByHeader.set(normalizeHeader(header), column)
  }

  return (cells) => {
    const indexesByColumn = new Map<Column, number>()
    for (const [index, cell] of cells.entries()) {
      const column = columnsByHeader.get(normalizeHeader(cell))
      if (column && !indexesByColumn.has(column)) indexesByColumn.set(column, index)
    }
    const missingGroups = requiredGroups.filter(
      (group) => !group.some((column) => indexesByColumn.has(column)),
    )
    return { indexesByColumn, missingGroups }
  }
}
