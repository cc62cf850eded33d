import { timestamp, uuid } from "drizzle-orm/pg-core"

export const primaryId = () => uuid().primaryKey().defaultRandom()

/** Milliseconds, as in JavaScript, so that a cursor names a row exactly. Set from the clock. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 })
