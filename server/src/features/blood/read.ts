import {
  type BloodRequest,
  type BloodRequestDetail,
  canGiveTo,
  mostUrgentFirst,
  type Page,
  type PageQuery,
  pointSchema,
  typedBloodGroupSchema,
} from "@meydan/contracts"
import { and, eq } from "drizzle-orm"
import { z } from "zod"
import type { Deps } from "../../core/deps.ts"
import { found } from "../../core/errors.ts"
import { newestFirst } from "../../db/paging.ts"
import { bloodRequests } from "../../db/schema/blood.ts"
import type { Caller } from "../../http/endpoint.ts"
import { createManagedPresenter, createPublicPresenter } from "./present.ts"
import { manages, MOST_LISTED, requireVisible, unfinishedAt } from "./store.ts"

export const openQuerySchema = z
  .object({
    /** A donor's group: only requests that it suits are listed. */
    bloodGroup: typedBloodGroupSchema,
    lat: z.coerce.number().pipe(pointSchema.shape.lat),
    lng: z.coerce.number().pipe(pointSchema.shape.lng),
  })
  .partial()

export const listOpenBloodRequests = async (
  deps: Deps,
  caller?: Caller,
  { bloodGroup, lat, lng }: z.infer<typeof openQuerySchema> = {},
): Promise<BloodRequest[]> => {
  const now = deps.clock.now()
  const open = await deps.db
    .select()
    .from(bloodRequests)
    .where(unfinishedAt(now, "open"))
    .orderBy(bloodRequests.deadline)
    .limit(MOST_LISTED)
  const compatible = open.filter(
    (request) => !bloodGroup || canGiveTo(bloodGroup, request.bloodGroup),
  )
  const toPublicRequest = await createPublicPresenter(deps, caller, compatible)
  const from = lat === undefined || lng === undefined ? null : { lat, lng }
  return mostUrgentFirst(compatible.map(toPublicRequest), now, from)
}

export const listOwnRequests = async (
  deps: Deps,
  caller: Caller,
  query: PageQuery,
): Promise<Page<BloodRequest>> => {
  const paging = newestFirst(bloodRequests.createdAt, bloodRequests.id, query)
  const rows = await deps.db
    .select()
    .from(bloodRequests)
    .where(and(eq(bloodRequests.userId, caller.id), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.toPage(
    rows,
    (row) => row.createdAt,
    await createPublicPresenter(deps, caller, rows),
  )
}

export const readRequest = async (
  deps: Deps,
  caller: Caller | undefined,
  id: string,
): Promise<BloodRequestDetail> => {
  const request = found(await deps.db.select().from(bloodRequests).where(eq(bloodRequests.id, id)))
  requireVisible(caller, request)
  const presenter = manages(caller, request) ? createManagedPresenter : createPublicPresenter
  return (await presenter(deps, caller, [request]))(request)
}
