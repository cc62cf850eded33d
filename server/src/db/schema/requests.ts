import {
  OPEN_REQUEST_STATUSES,
  type RequestCategory,
  type RequestKind,
  type RequestStatus,
} from "@meydan/contracts"
import { type SQL, sql } from "drizzle-orm"
import {
  type AnyPgColumn,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core"
import { instant, primaryId } from "../columns.ts"
import { users } from "./accounts.ts"

/** With the statuses written out, so that PostgreSQL matches queries to the partial indexes. */
export const isOpen = ({ status }: { status: AnyPgColumn }): SQL =>
  sql`${status} in ${OPEN_REQUEST_STATUSES}`.inlineParams()

/** Kept for good, as the town's record of its work. Deleting an account anonymises them. */
export const civicRequests = pgTable(
  "civic_requests",
  {
    id: primaryId(),
    number: integer().generatedAlwaysAsIdentity({ startWith: 1001 }).unique(),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    draftKey: text().notNull(),
    kind: text().$type<RequestKind>().notNull(),
    category: text().$type<RequestCategory>().notNull(),
    status: text().$type<RequestStatus>().notNull().default("submitted"),
    title: text().notNull(),
    description: text().notNull(),
    /** The title and description, folded. */
    searchText: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    photoIds: uuid().array().notNull(),
    fixed: boolean(),
    revision: integer().notNull().default(0),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    resolvedAt: instant(),
  },
  (table) => [
    unique("civic_requests_once_per_draft").on(table.userId, table.draftKey),
    index("civic_requests_by_user").on(table.userId, table.createdAt, table.id),
    index("civic_requests_by_time").on(table.createdAt, table.id),
    index("civic_requests_by_status").on(table.status, table.createdAt, table.id),
    index("civic_requests_by_sort").on(
      table.category,
      table.kind,
      table.status,
      table.createdAt,
      table.id,
    ),
    index("civic_requests_open_by_time").on(table.createdAt, table.id).where(isOpen(table)),
    index("civic_requests_open_by_place")
      .on(table.category, table.lat, table.lng)
      .where(isOpen(table)),
    index("civic_requests_disputed")
      .on(table.createdAt, table.id)
      .where(sql`not ${table.fixed}`),
    index("civic_requests_by_resolution").on(table.resolvedAt),
    index("civic_requests_by_category_resolution").on(table.category, table.resolvedAt),
    index("civic_requests_by_text")
      .using("gin", table.searchText.op("gin_trgm_ops"))
      .with({ fastupdate: false }),
  ],
)
export type RequestRow = typeof civicRequests.$inferSelect

/** Staff's answers. They are kept as long as their request. */
export const requestUpdates = pgTable(
  "request_updates",
  {
    id: primaryId(),
    requestId: uuid()
      .notNull()
      .references(() => civicRequests.id, { onDelete: "cascade" }),
    /** The request's revision that this answer made. */
    revision: integer().notNull(),
    staffId: uuid().references(() => users.id, { onDelete: "set null" }),
    fromStatus: text().$type<RequestStatus>().notNull(),
    toStatus: text().$type<RequestStatus>().notNull(),
    message: text().notNull(),
    photoId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("request_updates_in_order").on(table.requestId, table.revision),
    index("request_updates_by_staff").on(table.staffId),
    index("request_updates_by_photo")
      .on(table.photoId)
      .where(sql`${table.photoId} is not null`),
  ],
)
