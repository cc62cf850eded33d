import { after, HOUR, type Role, type Uploaded } from "@meydan/contracts"
import type { Deps } from "../../core/deps.ts"
import { AppError } from "../../core/errors.ts"
import { requireQuota } from "../../core/quota.ts"
import type { Caller } from "../../http/endpoint.ts"
import { storePicture } from "./store.ts"

const UPLOADS_AN_HOUR: Record<Role, number> = { resident: 120, merchant: 120, staff: 600 }

/** JPEG, PNG and WebP. Nothing else that a user sends reaches a decoder, SVG least of all. */
const PHOTO_SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/

/** Call before reading the body, so that rejected files count and a caller over the limit costs no memory. */
export const requireUploadQuota = async ({ db, clock }: Deps, caller: Caller): Promise<void> => {
  const now = clock.now()
  await requireQuota(db, now, {
    key: `uploads:${caller.id}`,
    limit: UPLOADS_AN_HOUR[caller.role],
    resetsAt: after(now, HOUR),
  })
}

export const uploadPhoto = async (deps: Deps, caller: Caller, file: File): Promise<Uploaded> => {
  const bytes = Buffer.from(await file.arrayBuffer())
  if (!PHOTO_SIGNATURE.test(bytes.toString("hex", 0, 12))) throw new AppError("not_a_picture")
  return { id: await storePicture(deps, deps.db, bytes, { ownerId: caller.id, isPublic: false }) }
}
