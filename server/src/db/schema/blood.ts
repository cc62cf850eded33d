import { index, pgTable } from "drizzle-orm/pg-core"
import { instant } from "../columns.ts"
import { ownerId } from "./accounts.ts"

/** A donor's rest from alerts. The row goes when its end has been announced. */
export const alertPauses = pgTable(
  "alert_pauses",
  { userId: ownerId().primaryKey(), until: instant().notNull() },
  (table) => [index("alert_pauses_by_end").on(table.until)],
)
