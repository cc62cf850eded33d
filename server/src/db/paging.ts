import type { Page, PageQuery } from "@meydan/contracts"
import { Column, desc, is, type SQL, sql, type SQLWrapper } from "drizzle-orm"
import { z } from "zod"
import { AppError } from "../core/errors.ts"

type Paging = {
  /** Rows after the cursor; undefined on the first page. */
  where: SQL | undefined
  orderBy: SQL[]
  /** One more than the page holds, which shows whether another page follows. */
  limit: number
  toPage: <Row extends { id: string | number }, Item>(
    rows: Row[],
    timeOf: (row: Row) => Date,
    present: (row: Row) => Item,
  ) => Page<Item>
}

const SERIAL = /^\d{1,15}$/

const readCursor = (cursor: string, idColumn: SQLWrapper): SQL => {
  const [, epoch, id = ""] = /^(\d{1,13})_(.+)$/.exec(cursor) ?? []
  const counted = is(idColumn, Column) && idColumn.dataType === "number"
  if (!(counted ? SERIAL : z.regexes.guid).test(id)) throw new AppError("unreadable_input")
  return sql`(${new Date(Number(epoch))}, ${id})`
}

/** Pages by position, so new rows cause no repeats or gaps. Index the table on `(time, id)`. */
export const newestFirst = (
  time: SQLWrapper,
  id: SQLWrapper,
  { cursor, limit }: PageQuery,
): Paging => ({
  where: cursor ? sql`(${time}, ${id}) < ${readCursor(cursor, id)}` : undefined,
  orderBy: [desc(time), desc(id)],
  limit: limit + 1,
  toPage: (rows, timeOf, present) => {
    const last = rows.length > limit ? rows[limit - 1] : undefined
    return {
      items: rows.slice(0, limit).map((row) => present(row)),
      nextCursor: last ? `${timeOf(last).getTime()}_${last.id}` : null,
    }
  },
})
