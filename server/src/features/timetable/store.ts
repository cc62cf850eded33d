import { and, eq, gte } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import type { Database, Transaction } from "../../db/connect.ts"
import { takeTurn } from "../../db/locks.ts"
import { timetablePatterns, timetables } from "../../db/schema/timetable.ts"
import { assemble, NO_TIMETABLE } from "./assemble.ts"
import type { Pattern, Timetable } from "./model.ts"
import {
  restorePattern,
  type StoredNetwork,
  type StoredPattern,
  storeNetwork,
  storePattern,
} from "./stored.ts"

/** Few enough that parsing one batch does not hold up the calls being served. */
const PATTERNS_PER_QUERY = 10

const loaded = new WeakMap<Database, Timetable>()

/** From memory, so it never waits on the database. */
export const currentTimetable = ({ db }: BaseDeps): Timetable => loaded.get(db) ?? NO_TIMETABLE

/** Swaps the timetable in one transaction. Other processes notice in `refreshTimetable`. */
export const replaceTimetable = async (
  { db, clock }: BaseDeps,
  timetable: Timetable,
): Promise<void> => {
  const { version, patterns } = timetable
  await db.transaction(async (tx) => {
    await takeTurn(tx, "timetable")
    await tx.delete(timetables)
    await tx
      .insert(timetables)
      .values({ version, network: storeNetwork(timetable), importedAt: clock.now() })
    for (let from = 0; from < patterns.length; from += PATTERNS_PER_QUERY) {
      const batch = patterns.slice(from, from + PATTERNS_PER_QUERY).map(storePattern)
      await tx
        .insert(timetablePatterns)
        .values(batch.map((pattern, index) => ({ version, position: from + index, pattern })))
    }
  })
  loaded.set(db, timetable)
}

const byId = <Item extends { id: string }>(items: Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]))

const load = async (tx: Transaction): Promise<Timetable> => {
  const [row] = await tx.select().from(timetables)
  if (!row) return NO_TIMETABLE
  const { version } = row
  const stored = row.network as StoredNetwork
  const network = { ...stored, stops: byId(stored.stops), lines: byId(stored.lines) }
  const patterns: Pattern[] = []
  for (;;) {
    const { position, pattern } = timetablePatterns
    const batch = await tx
      .select({ pattern })
      .from(timetablePatterns)
      .where(and(eq(timetablePatterns.version, version), gte(position, patterns.length)))
      .orderBy(position)
      .limit(PATTERNS_PER_QUERY)
    if (batch.length === 0) return assemble({ ...network, version, patterns })
    patterns.push(...batch.map((each) => restorePattern(each.pattern as StoredPattern, network)))
  }
}

/** Loads the stored timetable, unless it is the one in memory already. */
export const refreshTimetable = async (deps: BaseDeps): Promise<Timetable> => {
  const { db } = deps
  const before = currentTimetable(deps)
  const [stored] = await db.select({ version: timetables.version }).from(timetables)
  if ((stored ?? NO_TIMETABLE).version !== before.version) {
    const timetable = await db.transaction(load, { isolationLevel: "repeatable read" })
    // This process may itself have stored a newer one meanwhile.
    if (currentTimetable(deps) === before) loaded.set(db, timetable)
  }
  return currentTimetable(deps)
}
