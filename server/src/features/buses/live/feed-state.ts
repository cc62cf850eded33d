import { type BusFeedProblem, MINUTE, SECOND } from "@meydan/contracts"
import type { Watch } from "../intake/poller.ts"

const ONE_FAILURE_FORGIVEN_FOR = 10 * SECOND
const EMPTINESS_FORGIVEN_FOR = 10 * MINUTE

/** Why the feed counts as down, if it does. `busesShown` leaves out those that are gone. */
export const problemWith = (
  { fleet, failure, lastReadAt, emptySince }: Watch,
  busesShown: number,
  now: number,
  inServiceHoursAt: (instant: number) => boolean,
): BusFeedProblem | undefined => {
  if (lastReadAt === undefined) return failure?.problem ?? "unreachable"
  if (failure && (failure.inARow > 1 || now - lastReadAt > ONE_FAILURE_FORGIVEN_FOR)) {
    return failure.problem
  }
  // At night, many feeds go on listing parked buses with their last positions.
  if (busesShown > 0 || !inServiceHoursAt(now)) return undefined
  if (fleet.sightings.size > 0) return "frozen"
  const then = now - EMPTINESS_FORGIVEN_FOR
  return (emptySince ?? now) <= then && inServiceHoursAt(then) ? "empty" : undefined
}
