import { type BusNotice, type BusNoticeDraft, shiftDay } from "@meydan/contracts"
import { eq, lt } from "drizzle-orm"
import type { Deps } from "../../../core/deps.ts"
import { AppError, found } from "../../../core/errors.ts"
import type { Transaction } from "../../../db/connect.ts"
import { busNotices } from "../../../db/schema/buses.ts"
import type { Caller } from "../../../http/endpoint.ts"
import { recordStaffAction } from "../../audit/index.ts"
import { currentTimetable } from "../../timetable/index.ts"
import { presentNotice } from "./present.ts"
import { readNotice, refreshNotices } from "./read.ts"

const DAYS_KEPT = 365

const DEEDS = {
  created: { tr: "Sefer duyurusu eklendi", en: "Service notice added" },
  changed: { tr: "Sefer duyurusu düzenlendi", en: "Service notice edited" },
  deleted: { tr: "Sefer duyurusu silindi", en: "Service notice deleted" },
}

const writeAs = async (
  deps: Deps,
  staff: Caller,
  deed: keyof typeof DEEDS,
  write: (tx: Transaction) => Promise<(typeof busNotices.$inferSelect)[]>,
): Promise<BusNotice> => {
  const row = await deps.db.transaction(async (tx) => {
    const notice = found(await write(tx))
    await recordStaffAction(deps, tx, staff, {
      action: `bus_notice.${deed}`,
      subjectId: notice.id,
      summary: {
        tr: `${DEEDS[deed].tr}: ${notice.title}`,
        en: `${DEEDS[deed].en}: ${notice.titleEn ?? notice.title}`,
      },
    })
    return notice
  })
  await refreshNotices(deps)
  return presentNotice(row)
}

/** What a notice named before may stay, even if an import has since removed it. */
const requireKnownSubjects = (deps: Deps, draft: BusNoticeDraft, before?: BusNotice): void => {
  const { lines, stops } = currentTimetable(deps)
  const id =
    draft.lineIds.find((line) => !lines.has(line) && !before?.lineIds.includes(line)) ??
    draft.stopIds.find((stop) => !stops.has(stop) && !before?.stopIds.includes(stop))
  if (id) throw new AppError("not_in_timetable", { id })
}

export const createNotice = (
  deps: Deps,
  staff: Caller,
  draft: BusNoticeDraft,
): Promise<BusNotice> => {
  requireKnownSubjects(deps, draft)
  return writeAs(deps, staff, "created", (tx) =>
    tx
      .insert(busNotices)
      .values({ ...draft, createdAt: deps.clock.now() })
      .returning(),
  )
}

export const changeNotice = async (
  deps: Deps,
  staff: Caller,
  id: string,
  draft: BusNoticeDraft,
): Promise<BusNotice> => {
  requireKnownSubjects(deps, draft, await readNotice(deps, id))
  return writeAs(deps, staff, "changed", (tx) =>
    tx.update(busNotices).set(draft).where(eq(busNotices.id, id)).returning(),
  )
}

export const deleteNotice = async (deps: Deps, staff: Caller, id: string): Promise<void> => {
  await writeAs(deps, staff, "deleted", (tx) =>
    tx.delete(busNotices).where(eq(busNotices.id, id)).returning(),
  )
}

export const clearOldNotices = async ({ db, clock, town }: Deps): Promise<void> => {
  const oldest = shiftDay(town.time.dayOf(clock.now()), -DAYS_KEPT)
  await db.delete(busNotices).where(lt(busNotices.lastDay, oldest))
}
