import { and, eq, gte } from "drizzle-orm"
import type { Database, Transaction } from "../../db/connect.ts"
import { createDatasetStore } from "../../db/dataset-store.ts"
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

const readTimetableVersion = async (db: Database): Promise<string | undefined> => {
  const [row] = await db.select({ version: timetables.version }).from(timetables)
  return row?.version
}

const saveTimetable = async (
  tx: Transaction,
  timetable: Timetable,
  importedAt: Date,
): Promise<void> => {
  const { version, patterns } = timetable
  await tx.delete(timetables)
  await tx.insert(timetables).values({ version, network: storeNetwork(timetable), importedAt })
  for (let offset = 0; offset < patterns.length; offset += PATTERNS_PER_QUERY) {
    const batch = patterns.slice(offset, offset + PATTERNS_PER_QUERY).map(storePattern)
    await tx
      .insert(timetablePatterns)
      .values(batch.map((pattern, index) => ({ version, position: offset + index, pattern })))
  }
}

const byId = <Item extends { id: string }>(items: Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]))

const loadTimetable = async (tx: Transaction): Promise<Timetable> => {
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

export const {
  getCurrent: currentTimetable,
  replace: replaceTimetable,
  refresh: refreshTimetable,
  startPolling: startTimetablePolling,
} = createDatasetStore({
  name: "timetable",
  empty: NO_TIMETABLE,
  readVersion: readTimetableVersion,
  load: loadTimetable,
  save: saveTimetable,
})
