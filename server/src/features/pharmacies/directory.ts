import {
  getPharmacyLocation,
  type Language,
  type Pharmacy,
  type PharmacyInput,
} from "@meydan/contracts"
import { eq } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import { AppError, found } from "../../core/errors.ts"
import type { Transaction } from "../../db/connect.ts"
import { pharmacies, type PharmacyRow } from "../../db/schema/pharmacies.ts"
import type { Caller } from "../../http/endpoint.ts"
import { invalidFields } from "../../http/input.ts"
import { parsePhone } from "../accounts/index.ts"
import { recordStaffAction } from "../audit/index.ts"
import { getPharmacyKey } from "./key.ts"
import { incrementRevision } from "./revision.ts"

const INVALID_PHONE = {
  tr: "Numarayı alan koduyla birlikte yazın.",
  en: "Enter the number with its area code.",
}

const toPharmacy = (row: PharmacyRow): Pharmacy => ({
  id: row.id,
  name: row.name,
  phone: row.phone,
  address: row.address,
  location: getPharmacyLocation(row),
})

const toColumns = (
  { town }: BaseDeps,
  input: PharmacyInput,
  language: Language,
): Omit<PharmacyRow, "id" | "importKey"> => {
  const phone = parsePhone(input.phone, town.country)?.number
  if (!phone) throw invalidFields({ phone: INVALID_PHONE[language] })
  return {
    key: getPharmacyKey({ name: input.name, phone }),
    name: input.name,
    phone,
    address: input.address,
    lat: input.location?.lat ?? null,
    lng: input.location?.lng ?? null,
    editedByStaff: true,
  }
}

const assertKeyAvailable = async (tx: Transaction, key: string, ownId?: string): Promise<void> => {
  const [existing] = await tx.select().from(pharmacies).where(eq(pharmacies.key, key))
  if (existing && existing.id !== ownId) throw new AppError("duplicate_pharmacy")
}

export const listPharmacies = async ({ db }: BaseDeps): Promise<Pharmacy[]> =>
  (await db.select().from(pharmacies).orderBy(pharmacies.key)).map(toPharmacy)

export const createPharmacy = (
  deps: BaseDeps,
  staff: Caller,
  input: PharmacyInput,
  language: Language,
): Promise<Pharmacy> =>
  deps.db.transaction(async (tx) => {
    const columns = toColumns(deps, input, language)
    await incrementRevision(tx)
    await assertKeyAvailable(tx, columns.key)
    const row = found(await tx.insert(pharmacies).values(columns).returning())
    await recordStaffAction(deps, tx, staff, {
      action: "pharmacy.added",
      subjectId: row.id,
      summary: { tr: `Eczane eklendi: ${row.name}`, en: `Pharmacy added: ${row.name}` },
    })
    return toPharmacy(row)
  })

export const updatePharmacy = (
  deps: BaseDeps,
  staff: Caller,
  id: string,
  input: PharmacyInput,
  language: Language,
): Promise<Pharmacy> =>
  deps.db.transaction(async (tx) => {
    const columns = toColumns(deps, input, language)
    await incrementRevision(tx)
    await assertKeyAvailable(tx, columns.key, id)
    const row = found(
      await tx.update(pharmacies).set(columns).where(eq(pharmacies.id, id)).returning(),
    )
    await recordStaffAction(deps, tx, staff, {
      action: "pharmacy.edited",
      subjectId: row.id,
      summary: { tr: `Eczane düzenlendi: ${row.name}`, en: `Pharmacy edited: ${row.name}` },
    })
    return toPharmacy(row)
  })

/** Cascades to the pharmacy's duties. */
export const deletePharmacy = (deps: BaseDeps, staff: Caller, id: string): Promise<void> =>
  deps.db.transaction(async (tx) => {
    await incrementRevision(tx)
    const row = found(await tx.delete(pharmacies).where(eq(pharmacies.id, id)).returning())
    await recordStaffAction(deps, tx, staff, {
      action: "pharmacy.deleted",
      subjectId: row.id,
      summary: { tr: `Eczane silindi: ${row.name}`, en: `Pharmacy deleted: ${row.name}` },
    })
  })
