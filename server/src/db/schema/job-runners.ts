import { pgTable, text } from "drizzle-orm/pg-core"
import { instant } from "../columns.ts"

/** The queue's runners that are alive. A row goes soon after its runner falls silent. */
export const jobRunners = pgTable("job_runners", {
  id: text().primaryKey(),
  seenAt: instant().notNull(),
})
