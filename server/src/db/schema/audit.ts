import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { instant, primaryId } from "../columns.ts"
import { users } from "./accounts.ts"

/** Kept for good: it is the municipality's record of who did what, and grows by a few rows a day. */
export const staffActions = pgTable(
  "staff_actions",
  {
    id: primaryId(),
    staffId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** `subject.verb`, such as `request.status_changed`. */
    action: text().notNull(),
    subjectId: text().notNull(),
    /** What happened, in both languages and without personal data. */
    summary: jsonb().$type<{ tr: string; en: string }>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("staff_actions_by_time").on(table.createdAt, table.id),
    index("staff_actions_by_staff").on(table.staffId),
  ],
)
