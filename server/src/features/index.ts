import type { Feature } from "../core/feature.ts"
import type { Schedule } from "../jobs/job.ts"
import { assistant } from "./assistant/index.ts"
import { audit } from "./audit/index.ts"
import { auth } from "./auth/index.ts"
import { blood } from "./blood/index.ts"
import { buses } from "./buses/index.ts"
import { feed } from "./feed/index.ts"
import { games } from "./games/index.ts"
import { invites } from "./invites/index.ts"
import { media } from "./media/index.ts"
import { notifications } from "./notifications/index.ts"
import { operations } from "./operations/index.ts"
import { pharmacies } from "./pharmacies/index.ts"
import { places } from "./places/index.ts"
import { points } from "./points/index.ts"
import { prayer } from "./prayer/index.ts"
import { predictions } from "./predictions/index.ts"
import { profile } from "./profile/index.ts"
import { requests } from "./requests/index.ts"
import { roles } from "./roles/index.ts"
import { routing } from "./routing/index.ts"
import { shops } from "./shops/index.ts"
import { tasks } from "./tasks/index.ts"
import { timetable } from "./timetable/index.ts"
import { town } from "./town/index.ts"

/** In starting order. A feature calls only those above it, and only through their `index.ts`. */
export const features: Feature[] = [
  operations,
  town,
  audit,
  media,
  notifications,
  points,
  invites,
  auth,
  tasks,
  places,
  games,
  shops,
  roles,
  requests,
  feed,
  blood,
  timetable,
  predictions,
  buses,
  routing,
  pharmacies,
  prayer,
  assistant,
  profile,
]

export const schedules: Schedule[] = features.flatMap((feature) => feature.schedules ?? [])
