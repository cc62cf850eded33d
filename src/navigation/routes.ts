import { assistantRoutes } from "screens/assistant/routes"
import { bloodRoutes } from "screens/blood/routes"
import { dailyRoutes } from "screens/daily/routes"
import { entryRoutes } from "screens/entry/routes"
import { feedRoutes } from "screens/feed/routes"
import { gamesRoutes } from "screens/games/routes"
import { guideRoutes } from "screens/guide/routes"
import { inboxRoutes } from "screens/inbox/routes"
import { merchantRoutes } from "screens/merchant/routes"
import { profileRoutes } from "screens/profile/routes"
import { requestsRoutes } from "screens/requests/routes"
import { rewardsRoutes } from "screens/rewards/routes"
import { routingRoutes } from "screens/routing/routes"
import { shopsRoutes } from "screens/shops/routes"
import { staffRoutes } from "screens/staff/routes"
import { tasksRoutes } from "screens/tasks/routes"
import { transitRoutes } from "screens/transit/routes"
import { transitStaffRoutes } from "screens/transitStaff/routes"
import type { Route } from "./route"

/** Every screen that opens over the tabs. */
export const routes: Record<string, Route> = {
  ...assistantRoutes,
  ...bloodRoutes,
  ...dailyRoutes,
  ...entryRoutes,
  ...feedRoutes,
  ...gamesRoutes,
  ...guideRoutes,
  ...inboxRoutes,
  ...merchantRoutes,
  ...profileRoutes,
  ...requestsRoutes,
  ...rewardsRoutes,
  ...routingRoutes,
  ...shopsRoutes,
  ...staffRoutes,
  ...tasksRoutes,
  ...transitRoutes,
  ...transitStaffRoutes,
}
