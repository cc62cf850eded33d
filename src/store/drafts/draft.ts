import {
  type NewRequest,
  pointSchema,
  type RequestCategory,
  type RequestKind,
  requestPhotos,
  requestTextSchema,
  saying,
} from "@meydan/contracts"
import type { KeptPhoto } from "device/Device"
import uuid from "react-native-uuid"
import { z } from "zod"

const PIN_NOT_SET = saying({
  tr: "Haritayı açıp iğneyi doğru yere taşıyın.",
  en: "Open the map and move the pin to the right spot.",
})

export const requestFormSchema = requestTextSchema.extend({
  point: pointSchema.nullable().refine(Boolean, PIN_NOT_SET).pipe(pointSchema),
  photos: requestPhotos(z.string()),
})
export type RequestForm = z.input<typeof requestFormSchema>
export type FilledRequestForm = z.output<typeof requestFormSchema>

export const requestOf = ({ point, photos, ...text }: FilledRequestForm): NewRequest => ({
  ...text,
  ...point,
  photoIds: photos,
})

export type Draft = {
  /** The request's `Idempotency-Key`. */
  key: string
  ownerId: string
  form: Omit<RequestForm, "category"> & { category?: RequestCategory }
  /** The media ids of the photos that the server already has. */
  uploaded: Record<KeptPhoto, string>
  /** Its owner has pressed send. */
  waiting: boolean
}

export const createEmptyDraft = (ownerId: string, kind: RequestKind = "problem"): Draft => ({
  key: uuid.v4(),
  ownerId,
  form: { kind, title: "", description: "", point: null, photos: [] },
  uploaded: {},
  waiting: false,
})

export const isWorthKeeping = ({ title, description, photos }: Draft["form"]): boolean =>
  photos.length > 0 || (title + description).trim() !== ""

/** Only the reply may have been lost. The server would then ignore any change to the draft. */
export const mayHaveArrived = ({ waiting, form, uploaded }: Draft): boolean =>
  waiting && form.photos.every((photo) => photo in uploaded)
