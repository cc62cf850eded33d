import { type BloodGroup, bloodGroupSchema } from "../accounts/index.ts"
import { DAY, epochOf, HOUR, type Instant, metresBetween, type Point } from "../core/index.ts"
import type { BloodRequestStatus } from "./request.ts"

export const LONGEST_BLOOD_DEADLINE = 14 * DAY

/** Red cells suit a patient who has every antigen that they carry. */
export const canGiveTo = (donor: BloodGroup, patient: BloodGroup): boolean =>
  ["A", "B", "+"].every((antigen) => patient.includes(antigen) || !donor.includes(antigen))

export const donorGroupsFor = (patient: BloodGroup): BloodGroup[] =>
  bloodGroupSchema.options.filter((donor) => canGiveTo(donor, patient))

export const needsBlood = (status: BloodRequestStatus): boolean =>
  status === "pending" || status === "open"

/** A request ends at its deadline, whether or not that has been written down yet. */
export const bloodStatusAt = (
  { status, deadline }: { status: BloodRequestStatus; deadline: Instant },
  now: Instant,
): BloodRequestStatus =>
  needsBlood(status) && epochOf(deadline) <= epochOf(now) ? "expired" : status

/** 0 within six hours, 1 within a day, 2 later. */
export const urgencyOf = (deadline: Instant, now: Instant): 0 | 1 | 2 => {
  const left = epochOf(deadline) - epochOf(now)
  if (left <= 6 * HOUR) return 0
  return left <= DAY ? 1 : 2
}

/** By urgency, then distance, then deadline. A hospital with no pin counts as the farthest. */
export const mostUrgentFirst = <Request extends { deadline: Instant; location: Point | null }>(
  requests: readonly Request[],
  now: Instant,
  from: Point | null,
): Request[] => {
  const metresTo = ({ location }: Request): number =>
    from && location ? metresBetween(from, location) : Number.MAX_SAFE_INTEGER
  return [...requests].sort(
    (a, b) =>
      urgencyOf(a.deadline, now) - urgencyOf(b.deadline, now) ||
      metresTo(a) - metresTo(b) ||
      epochOf(a.deadline) - epochOf(b.deadline),
  )
}
