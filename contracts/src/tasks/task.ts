import { z } from "zod"
import { idSchema, instantSchema } from "../core/index.ts"
import { placeSchema } from "../places/index.ts"
import { requestKindSchema } from "../requests/index.ts"
import { taskKindSchema } from "./content.ts"
import { askedSchema, solutionSchema } from "./quiz.ts"

const taskBasicsSchema = z.object({
  id: idSchema,
  kind: taskKindSchema,
  title: z.string(),
  titleEn: z.string().nullable(),
  description: z.string().nullable(),
  descriptionEn: z.string().nullable(),
  reward: z.number(),
  active: z.boolean(),
  requestKind: requestKindSchema.nullable(),
})

const trailPlaceSchema = placeSchema
  .pick({ id: true, name: true, nameEn: true, category: true, photoIds: true })
  .extend({ visited: z.boolean() })
export type TrailPlace = z.infer<typeof trailPlaceSchema>

/** A task, and how far the caller has come with it. */
export const taskSchema = taskBasicsSchema.extend({
  places: z.array(trailPlaceSchema),
  progress: z.object({ done: z.number(), total: z.number() }),
  completion: z.object({ completedAt: instantSchema, pointsEarned: z.number() }).nullable(),
})
export type Task = z.infer<typeof taskSchema>

/** A task as staff see it, answers included. */
export const managedTaskSchema = taskBasicsSchema.extend({
  placeIds: z.array(idSchema),
  questions: z.array(askedSchema.extend(solutionSchema.shape)),
})
export type ManagedTask = z.infer<typeof managedTaskSchema>
