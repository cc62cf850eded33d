import { randomUUID } from "node:crypto"
import { ne, sql } from "drizzle-orm"
import type { BaseDeps } from "../../../core/deps.ts"
import type { Transaction } from "../../../db/connect.ts"
import { pharmacies, pharmacyDuties, type PharmacyRow } from "../../../db/schema/pharmacies.ts"
import { splitIntoBatches } from "../../../tables/batches.ts"
import { getPharmacyKey } from "../key.ts"
import { incrementRevision } from "../revision.ts"
import type { ImportedDuty } from "./read-rota.ts"

type DutyInsert = typeof pharmacyDuties.$inferInsert

type SaveResult = {
  /** Every pharmacy that the file names, as stored. */
  pharmacyRows: PharmacyRow[]
  dutyCount: number
  /** Duties that were inserted, or whose end changed. */
  changedDutyCount: number
}

const createPharmacyRow = (key: string, { name, phone }: ImportedDuty): PharmacyRow => ({
  id: randomUUID(),
  key,
  importKey: key,
  name,
  phone,
  address: null,
  lat: null,
  lng: null,
  editedByStaff: false,
})

/** An empty cell never erases a stored value, and a file never overwrites what staff entered. */
const mergeDetails = (row: PharmacyRow, { address, location }: ImportedDuty): PharmacyRow => {
  const merged = { ...row, importKey: row.importKey ?? row.key }
  if (address && (!row.editedByStaff || row.address === null)) merged.address = address
  if (location && (!row.editedByStaff || row.lat === null)) Object.assign(merged, location)
  return merged
}

const upsertPharmacies = async (tx: Transaction, rows: PharmacyRow[]): Promise<void> => {
  for (const batch of splitIntoBatches(rows)) {
    await tx
      .insert(pharmacies)
      .values(batch)
      .onConflictDoUpdate({
        target: pharmacies.id,
        set: {
          importKey: sql`excluded.import_key`,
          address: sql`excluded.address`,
          lat: sql`excluded.lat`,
          lng: sql`excluded.lng`,
        },
      })
  }
}

/** Returns the number of rows inserted or updated. */
const upsertDuties = async (tx: Transaction, duties: DutyInsert[]): Promise<number> => {
  let changedCount = 0
  for (const batch of splitIntoBatches(duties)) {
    const { rowCount } = await tx
      .insert(pharmacyDuties)
      .values(batch)
      .onConflictDoUpdate({
        target: [pharmacyDuties.pharmacyId, pharmacyDuties.dutyStart],
        set: { dutyEnd: sql`excluded.duty_end` },
        setWhere: ne(pharmacyDuties.dutyEnd, sql`excluded.duty_end`),
      })
    changedCount += rowCount ?? 0
  }
  return changedCount
}

/** Adds the duties and their pharmacies in one transaction. Idempotent. */
export const saveRota = ({ db }: BaseDeps, imported: ImportedDuty[]): Promise<SaveResult> =>
  db.transaction(async (tx) => {
    await incrementRevision(tx)
    const storedRows = await tx.select().from(pharmacies)
    // Later entries win, so a row's current key takes precedence over another row's import key.
    const rowsByKey = new Map([
      ...storedRows.map((row) => [row.importKey, row] as const),
      ...storedRows.map((row) => [row.key, row] as const),
    ])

    const mergedRowsById = new Map<string, PharmacyRow>()
    const dutiesByKey = new Map<string, DutyInsert>()
    for (const duty of imported) {
      const key = getPharmacyKey(duty)
      const row = rowsByKey.get(key) ?? createPharmacyRow(key, duty)
      rowsByKey.set(key, row)
      mergedRowsById.set(row.id, mergeDetails(mergedRowsById.get(row.id) ?? row, duty))

      const { dutyStart, dutyEnd } = duty
      dutiesByKey.set(`${row.id} ${dutyStart.getTime()}`, {
        pharmacyId: row.id,
        dutyStart,
        dutyEnd,
      })
    }

    const pharmacyRows = [...mergedRowsById.values()]
    await upsertPharmacies(tx, pharmacyRows)
    const changedDutyCount = await upsertDuties(tx, [...dutiesByKey.values()])
    return { pharmacyRows, dutyCount: dutiesByKey.size, changedDutyCount }
  })
