import { after, MINUTE, TIMETABLE_WARNING_DAYS } from "@meydan/contracts"
import { and, lte, not } from "drizzle-orm"
import type { Deps } from "../../../core/deps.ts"
import type { Transaction } from "../../../db/connect.ts"
import { once } from "../../../db/once.ts"
import { busFeedOutage } from "../../../db/schema/buses.ts"
import { notify, withdrawNotifications } from "../../notifications/index.ts"
import { currentTimetable } from "../../timetable/index.ts"
import { currentSnapshot } from "../live/snapshot.ts"
import { daysLeftIn, inServiceHours } from "../network/service-hours.ts"

const OUTAGE_MINUTES = 10
const OUTAGE_TOPIC = "bus-feed-outage"
const OFFICE_OPENS = "09:00"

const TO_STAFF = { to: "staff", kind: "operations", link: "staff/feed-health" } as const

const noteOutage = async (deps: Deps, tx: Transaction): Promise<void> => {
  const now = deps.clock.now()
  await tx.insert(busFeedOutage).values({ since: now }).onConflictDoNothing()
  const isLong = lte(busFeedOutage.since, after(now, -OUTAGE_MINUTES * MINUTE))
  const due = await tx
    .update(busFeedOutage)
    .set({ staffTold: true })
    .where(and(isLong, not(busFeedOutage.staffTold)))
    .returning()
  if (due.length === 0) return
  await notify(deps, tx, {
    ...TO_STAFF,
    topic: OUTAGE_TOPIC,
    title: { tr: "Otobüs konumları alınamıyor", en: "The bus feed is down" },
    body: {
      tr: `${OUTAGE_MINUTES} dakikadır canlı veri gelmiyor. Yolcular yalnızca tarifeyi görüyor.`,
      en: `There has been no live data for ${OUTAGE_MINUTES} minutes. Riders see only the timetable.`,
    },
  })
}

/** Tells staff once for each outage. Only its minutes in service hours count. */
export const watchFeed = (deps: Deps): Promise<void> =>
  deps.db.transaction(async (tx) => {
    const { feed, timetable, time, now } = currentSnapshot(deps)
    if (feed !== "down") {
      const [ended] = await tx.delete(busFeedOutage).returning()
      if (ended?.staffTold) await withdrawNotifications(deps, tx, OUTAGE_TOPIC)
    } else if (inServiceHours(timetable, time, now)) {
      await noteOutage(deps, tx)
    } else {
      await tx.delete(busFeedOutage).where(not(busFeedOutage.staffTold))
    }
  })

/** Tells staff once for each end date, and not in the middle of the night. */
export const watchTimetable = async (deps: Deps): Promise<void> => {
  const [{ time }, now, timetable] = [deps.town, deps.clock.now(), currentTimetable(deps)]
  const daysLeft = daysLeftIn(timetable, time.dayOf(now)) ?? Infinity
  if (daysLeft > TIMETABLE_WARNING_DAYS || time.clockOf(now) < OFFICE_OPENS) return
  const date = timetable.lastDay?.split("-").reverse().join(".")
  await once(deps, `timetable-ends-${timetable.lastDay}`, (tx) =>
    notify(deps, tx, {
      ...TO_STAFF,
      title:
        daysLeft < 0
          ? { tr: "Otobüs tarifesinin süresi doldu", en: "The bus timetable has run out" }
          : { tr: "Otobüs tarifesinin süresi doluyor", en: "The bus timetable ends soon" },
      body: {
        tr: `Tarifenin son günü: ${date}. Yeni tarifenin yüklenmesi gerekiyor.`,
        en: `Its last day: ${date}. A new timetable needs to be imported.`,
      },
    }),
  )
}
