import type { BusNotice } from "@meydan/contracts"
import type { busNotices } from "../../../db/schema/buses.ts"

export const presentNotice = (row: typeof busNotices.$inferSelect): BusNotice => ({
  id: row.id,
  title: row.title,
  titleEn: row.titleEn,
  body: row.body,
  bodyEn: row.bodyEn,
  lineIds: row.lineIds,
  stopIds: row.stopIds,
  firstDay: row.firstDay,
  lastDay: row.lastDay,
})
