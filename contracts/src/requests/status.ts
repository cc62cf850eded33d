import { z } from "zod"
import type { Wording } from "../core/index.ts"

export const requestStatusSchema = z.enum([
  "submitted",
  "in_review",
  "in_progress",
  "resolved",
  "rejected",
])
export type RequestStatus = z.infer<typeof requestStatusSchema>

export const REQUEST_STATUS_NAMES: Record<RequestStatus, Wording> = {
  submitted: { tr: "Gönderildi", en: "Submitted" },
  in_review: { tr: "İnceleniyor", en: "In review" },
  in_progress: { tr: "İşlemde", en: "In progress" },
  resolved: { tr: "Çözüldü", en: "Resolved" },
  rejected: { tr: "Reddedildi", en: "Rejected" },
}

export const NEXT_REQUEST_STATUSES: Record<RequestStatus, readonly RequestStatus[]> = {
  submitted: ["in_review", "rejected"],
  in_review: ["in_progress", "rejected"],
  in_progress: ["resolved", "rejected"],
  resolved: [],
  rejected: [],
}

export const isOpenStatus = (status: RequestStatus): boolean =>
  NEXT_REQUEST_STATUSES[status].length > 0

export const OPEN_REQUEST_STATUSES = requestStatusSchema.options.filter(isOpenStatus)

type Standing = { status: RequestStatus; fixed: boolean | null }

/** Whether the owner may still edit or delete the request. */
export const isRequestEditable = ({ status }: Standing): boolean => status === "submitted"

/** Whether the owner may say if it was really fixed. A "no" can later become a "yes". */
export const takesVerdict = ({ status, fixed }: Standing): boolean =>
  status === "resolved" && fixed !== true
