import { type DutyAssignment, getRotaPeriod } from "@meydan/contracts"
import { eq, inArray, lt } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import { AppError, found } from "../../core/errors.ts"
import { pharmacies, pharmacyDuties } from "../../db/schema/pharmacies.ts"
import type { Caller } from "../../http/endpoint.ts"
import { recordStaffAction } from "../audit/index.ts"
import { incrementRevision } from "./revision.ts"

/** Puts each pharmacy on duty for the whole rota period of `day`. Idempotent. */
export const assignDuties = (
  deps: BaseDeps,
  staff: Caller,
  { day, pharmacyIds }: DutyAssignment,
): Promise<void> =>
  deps.db.transaction(async (tx) => {
    await incrementRevision(tx)
    const rows = await tx.select().from(pharmacies).where(inArray(pharmacies.id, pharmacyIds))
    if (rows.length !== new Set(pharmacyIds).size) throw new AppError("not_found")

    const period = getRotaPeriod(day, deps.town.time)
    const { rowCount } = await tx
      .insert(pharmacyDuties)
      .values(rows.map(({ id }) => ({ pharmacyId: id, ...period })))
      .onConflictDoUpdate({
        target: [pharmacyDuties.pharmacyId, pharmacyDuties.dutyStart],
        set: { dutyEnd: period.dutyEnd },
        setWhere: lt(pharmacyDuties.dutyEnd, period.dutyEnd),
      })
    if (rowCount === 0) return

    const names = rows.map(({ name }) => name).join(", ")
    await recordStaffAction(deps, tx, staff, {
      action: "duty.added",
      subjectId: day,
      summary: { tr: `Nöbet eklendi (${day}): ${names}`, en: `Duty added (${day}): ${names}` },
    })
  })

export const deleteDuty = (deps: BaseDeps, staff: Caller, id: string): Promise<void> =>
  deps.db.transaction(async (tx) => {
    await incrementRevision(tx)
    const duty = found(await tx.delete(pharmacyDuties).where(eq(pharmacyDuties.id, id)).returning())
    const { name } = found(
      await tx.select().from(pharmacies).where(eq(pharmacies.id, duty.pharmacyId)),
    )
    const day = deps.town.time.dayOf(duty.dutyStart)
    await recordStaffAction(deps, tx, staff, {
      action: "duty.deleted",
      subjectId: day,
      summary: { tr: `Nöbet kaldırıldı (${day}): ${name}`, en: `Duty removed (${day}): ${name}` },
    })
  })
