import { z } from "zod"
import { idSchema, instantSchema, pointSchema, saying, typedText } from "../core/index.ts"
import { requestStatusSchema } from "./status.ts"

export const requestKindSchema = z.enum(["problem", "suggestion"])
export type RequestKind = z.infer<typeof requestKindSchema>

export const requestCategorySchema = z.enum([
  "road",
  "lighting",
  "cleaning",
  "water",
  "parks",
  "transport",
  "other",
])
export type RequestCategory = z.infer<typeof requestCategorySchema>

export const MOST_REQUEST_PHOTOS = 3

/** A request's photos: files on the phone in a draft, and media ids once they are uploaded. */
export const requestPhotos = <Photo extends z.ZodType>(photo: Photo): z.ZodArray<Photo> =>
  z
    .array(photo)
    .min(1)
    .max(MOST_REQUEST_PHOTOS)
    .refine(
      (photos) => new Set(photos).size === photos.length,
      saying({ tr: "Aynı fotoğraf iki kez eklenemez.", en: "A photo cannot be added twice." }),
    )

export const requestTextSchema = z.object({
  kind: requestKindSchema,
  category: requestCategorySchema,
  title: typedText(5, 80),
  description: typedText(10, 1000),
})

export const newRequestSchema = requestTextSchema.extend({
  ...pointSchema.shape,
  photoIds: requestPhotos(idSchema.toLowerCase()),
})
export type NewRequest = z.infer<typeof newRequestSchema>

export const requestEditSchema = newRequestSchema.partial()
export type RequestEdit = z.infer<typeof requestEditSchema>

export const requestAnswerSchema = z
  .object({
    /** Left out for a reply that keeps the status. */
    toStatus: requestStatusSchema.nullish(),
    message: typedText(1, 1000),
    /** The "after" photo. */
    photoId: idSchema.nullish(),
    /** The revision that the sender has read. The answer is refused if there is a newer one. */
    revision: z.int32().min(0).optional(),
  })
  .refine(({ photoId, toStatus }) => !photoId || toStatus === "resolved", {
    path: ["photoId"],
    ...saying({
      tr: "Fotoğraf yalnızca talep çözülürken eklenebilir.",
      en: "A photo can be added only when resolving a request.",
    }),
  })
export type RequestAnswer = z.infer<typeof requestAnswerSchema>

export const requestVerdictSchema = z.object({ fixed: z.boolean() })

export const listedRequestSchema = z.object({
  id: idSchema,
  /** Short enough to say on the phone. */
  number: z.number().int(),
  /** Null once the owner has deleted their account. */
  userId: idSchema.nullable(),
  /** The `Idempotency-Key` that it was sent with. */
  draftKey: z.string(),
  kind: requestKindSchema,
  category: requestCategorySchema,
  title: z.string(),
  description: z.string(),
  ...pointSchema.shape,
  photoIds: z.array(idSchema),
  status: requestStatusSchema,
  /** The owner's word on a resolved request. */
  fixed: z.boolean().nullable(),
  /** Grows with each edit and each answer. */
  revision: z.number().int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
})
export type ListedRequest = z.infer<typeof listedRequestSchema>

export const requestUpdateSchema = z.object({
  id: idSchema,
  /** The same as `toStatus` in a reply. */
  fromStatus: requestStatusSchema,
  toStatus: requestStatusSchema,
  message: z.string(),
  photoId: idSchema.nullable(),
  createdAt: instantSchema,
})
export type RequestUpdate = z.infer<typeof requestUpdateSchema>

export const civicRequestSchema = listedRequestSchema.extend({
  /** Oldest first. */
  updates: z.array(requestUpdateSchema),
})
export type CivicRequest = z.infer<typeof civicRequestSchema>
