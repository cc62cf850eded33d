import type { RequestStatus } from "@meydan/contracts"
import { sql } from "drizzle-orm"
import { users } from "../../db/schema/accounts.ts"
import { visits } from "../../db/schema/places.ts"
import { civicRequests } from "../../db/schema/requests.ts"
import { taskCompletions, tasks, trailStops } from "../../db/schema/tasks.ts"

const TAKEN_UP: RequestStatus[] = ["in_progress", "resolved"]

/** Null, and so not true, for a trail that has no places left. */
const trailWalked = sql`(
  select bool_and(${visits.userId} is not null) from ${trailStops}
  left join ${visits} on ${visits.placeId} = ${trailStops.placeId} and ${visits.userId} = ${users.id}
  where ${trailStops.taskId} = ${tasks.id})`

const requestTakenUp = sql`exists (
  select from ${civicRequests}
  where ${civicRequests.userId} = ${users.id} and ${civicRequests.status} in ${TAKEN_UP}
    and ${civicRequests.kind} = coalesce(${tasks.requestKind}, ${civicRequests.kind}))`

const completed = sql`exists (
  select from ${taskCompletions}
  where ${taskCompletions.userId} = ${users.id} and ${taskCompletions.taskId} = ${tasks.id})`

/** Joins `tasks` to the `users` who have done them and are not yet paid. A quiz pays by itself. */
export const isDue = sql`${tasks.active} and not ${completed} and case ${tasks.kind}
  when 'checkin' then ${trailWalked}
  when 'request' then ${requestTakenUp}
end`
