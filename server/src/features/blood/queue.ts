import {
  type BloodGroup,
  bloodGroupSchema,
  type BloodQueue,
  donorGroupsFor,
  type QueuedBloodRequest,
} from "@meydan/contracts"
import { and, eq, gt, inArray, sql } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { users } from "../../db/schema/accounts.ts"
import { alertPauses, type BloodRequestRow, bloodRequests } from "../../db/schema/blood.ts"
import type { Caller } from "../../http/endpoint.ts"
import { listeningForAlerts } from "../notifications/index.ts"
import { findListedHospital } from "./hospitals.ts"
import { createManagedPresenter } from "./present.ts"
import { likenessOf } from "./rules.ts"
import { MOST_LISTED, ownerOf, unfinishedAt } from "./store.ts"

const DUPLICATES_NAMED = 3

/** Subtracts the paused donors instead of filtering them, so that the main count is an index-only scan. */
const countDonors = async ({ db, clock }: Deps): Promise<BloodQueue["donors"]> => {
  const isOptedIn = sql`${users.bloodAlerts} and ${users.bloodGroup} = groups.name`
  const { rows } = await db.execute<BloodQueue["donors"][number]>(sql`
    select groups.name as "bloodGroup",
      (select count(*)::int from ${users} where ${isOptedIn}) -
      (select count(*)::int from ${alertPauses} join ${users} on ${eq(users.id, alertPauses.userId)}
        where ${isOptedIn} and ${gt(alertPauses.until, clock.now())}) as count
    from unnest(${sql.param(bloodGroupSchema.options)}::text[]) as groups(name)`)
  return rows
}

/** The groups of those owners who are donors too. Nobody is alerted to their own request. */
const groupsOfOwners = async (
  { db, clock }: Deps,
  requests: BloodRequestRow[],
): Promise<Map<string | null, BloodGroup | null>> => {
  const owners = await db
    .select({ id: users.id, bloodGroup: users.bloodGroup })
    .from(users)
    .where(and(inArray(users.id, requests.flatMap(ownerOf)), listeningForAlerts(clock.now())))
  return new Map(owners.map(({ id, bloodGroup }) => [id, bloodGroup]))
}

const duplicatesOf = (
  request: BloodRequestRow,
  unfinished: BloodRequestRow[],
): QueuedBloodRequest["duplicates"] => {
  const duplicates: QueuedBloodRequest["duplicates"] = []
  for (const other of unfinished) {
    const same = other === request ? undefined : likenessOf(request, other)
    if (same) duplicates.push({ id: other.id, status: other.status, same })
    if (duplicates.length === DUPLICATES_NAMED) break
  }
  return duplicates
}

export const readQueue = async (deps: Deps, staff: Caller): Promise<BloodQueue> => {
  const unfinished = await deps.db
    .select()
    .from(bloodRequests)
    .where(unfinishedAt(deps.clock.now()))
    .orderBy(bloodRequests.deadline)
    .limit(MOST_LISTED)
  const pending = unfinished
    .filter(({ status }) => status === "pending")
    .sort((a, b) => a.pendingSince.getTime() - b.pendingSince.getTime())
  const [present, donors, ownGroups] = await Promise.all([
    createManagedPresenter(deps, staff, unfinished),
    countDonors(deps),
    groupsOfOwners(deps, pending),
  ])

  const countMatchingDonors = ({ bloodGroup, userId }: BloodRequestRow): number =>
    donors
      .filter((group) => donorGroupsFor(bloodGroup).includes(group.bloodGroup))
      .map((group) => group.count - (group.bloodGroup === ownGroups.get(userId) ? 1 : 0))
      .reduce((sum, donorCount) => sum + donorCount, 0)

  return {
    donors,
    open: unfinished.filter(({ status }) => status === "open").map(present),
    pending: pending.map((request) => ({
      ...present(request),
      donorsToTell: countMatchingDonors(request),
      canBePinned: !findListedHospital(deps, request.hospital)?.location,
      duplicates: duplicatesOf(request, unfinished),
    })),
  }
}
