import { useAccountSync } from "hooks/useAccountSync"
import { useIncomingLinks } from "hooks/useIncomingLinks"
import { useIncomingPushes } from "hooks/useIncomingPushes"
import { useOfflineReadiness } from "hooks/useOfflineReadiness"
import { usePushRegistration } from "hooks/usePushRegistration"
import { useSignInOnExpiry } from "hooks/useSignInOnExpiry"
import { useInboxWatch } from "screens/inbox/useInboxWatch"
import { useStreakReminder } from "screens/rewards/useStreakReminder"

/** Work that belongs to no one screen. It is a component so that it re-renders nothing else. */
const Background = (): null => {
  useAccountSync()
  useIncomingLinks()
  useIncomingPushes()
  useOfflineReadiness()
  usePushRegistration()
  useInboxWatch()
  useStreakReminder()
  useSignInOnExpiry()
  return null
}

export default Background
