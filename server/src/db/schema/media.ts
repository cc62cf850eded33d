import { sql } from "drizzle-orm"
import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { instant, primaryId } from "../columns.ts"
import { users } from "./accounts.ts"

/** A row for each picture in `MEDIA_DIR`. */
export const media = pgTable(
  "media",
  {
    id: primaryId(),
    ownerId: uuid().references(() => users.id, { onDelete: "set null" }),
    isPublic: boolean().notNull(),
    /** How many records show it. A picture that none shows is cleared. */
    uses: integer().notNull(),
    /** A drawing's path in the town's folder. It is turned into files when first asked for. */
    townFile: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("media_by_owner").on(table.ownerId),
    index("media_unused")
      .on(table.createdAt)
      .where(sql`${table.uses} = 0`),
  ],
)
export type MediaRow = typeof media.$inferSelect
