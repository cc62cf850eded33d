import type { Feature } from "../../core/feature.ts"
import { endpoints } from "./endpoints.ts"
import { sendMail, sendSms } from "./fallback.ts"
import { fanOut } from "./fan-out.ts"
import { retryPush } from "./follow-up.ts"
import { clearOldNotifications } from "./inbox.ts"

export { listeningForAlerts } from "./audience.ts"
export { deleteUserNotifications } from "./inbox.ts"
export {
  alertDonors,
  keepNotificationsUntil,
  type Message,
  notify,
  withdrawNotifications,
} from "./notify.ts"

export const notifications: Feature = {
  endpoints,
  jobs: [fanOut, retryPush, sendMail, sendSms],
  schedules: [{ name: "clear-old-notifications", every: "hour", run: clearOldNotifications }],
}
