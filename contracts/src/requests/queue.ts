import { z } from "zod"
import { pageQuerySchema } from "../core/index.ts"
import {
  listedRequestSchema,
  requestCategorySchema,
  requestKindSchema,
  requestUpdateSchema,
} from "./request.ts"
import { requestStatusSchema } from "./status.ts"

/** Open requests of one category that lie this close are likely to be about the same thing. */
export const DUPLICATE_METRES = 50

/** How many of the latest resolved requests a median time is taken over. */
export const RESOLVED_IN_MEDIAN = 100

/** `disputed` requests are resolved, but their owner says that nothing was fixed. */
export const queueStatusSchema = z.enum(["open", ...requestStatusSchema.options, "disputed"])
export type QueueStatus = z.infer<typeof queueStatusSchema>

export const requestAgeSchema = z.enum([
  "under_1_day",
  "over_3_days",
  "over_7_days",
  "over_30_days",
])
export type RequestAge = z.infer<typeof requestAgeSchema>

const queueFiltersSchema = z
  .object({
    status: queueStatusSchema,
    category: requestCategorySchema,
    kind: requestKindSchema,
    age: requestAgeSchema,
    /** Words of the title or description, or `#` and a request's number. */
    q: z.string().max(100),
  })
  .partial()
export type QueueFilters = z.infer<typeof queueFiltersSchema>

export const queueQuerySchema = pageQuerySchema.extend(queueFiltersSchema.shape)
export type QueueQuery = z.infer<typeof queueQuerySchema>

export const queuedRequestSchema = listedRequestSchema.extend({ likelyDuplicate: z.boolean() })
export type QueuedRequest = z.infer<typeof queuedRequestSchema>

/** A request with what only staff may know. */
export const requestCaseSchema = listedRequestSchema.extend({
  ownerName: z.string().nullable(),
  updates: z.array(requestUpdateSchema.extend({ staffName: z.string().nullable() })),
  /** Nearest first. */
  duplicates: z.array(listedRequestSchema),
})
export type RequestCase = z.infer<typeof requestCaseSchema>

const workloadSchema = z.object({
  open: z.number().int(),
  medianSecondsToResolve: z.number().nullable(),
})

export const queueSummarySchema = workloadSchema.extend({
  categories: z.array(workloadSchema.extend({ category: requestCategorySchema })),
})
export type QueueSummary = z.infer<typeof queueSummarySchema>
