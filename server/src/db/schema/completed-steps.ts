import { pgTable, text } from "drizzle-orm/pg-core"
import { instant } from "../columns.ts"

export const completedSteps = pgTable("completed_steps", {
  name: text().primaryKey(),
  completedAt: instant().notNull(),
})
