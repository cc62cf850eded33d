import { useEffect } from "react"
import { useChangeProfileMutation } from "services/api/account"
import { useOnline } from "./useOnline"
import { useDevice } from "./useServices"
import { useAppSelector } from "./useStore"

/** Syncs this device's push token with the server at launch, sign-in and reconnection. */
export const usePushRegistration = (): void => {
  const { push, reportCrash } = useDevice()
  const isOnline = useOnline()
  const userId = useAppSelector((state) => state.session.user?.id)
  const [changeProfile] = useChangeProfileMutation()

  useEffect(() => {
    if (!userId || !isOnline) return
    push
      ?.register()
      // A null token means that permission was revoked. The server then falls back to e-mail or SMS.
      .then((registration) =>
        changeProfile({
          pushToken: registration?.token ?? null,
          pushPlatform: registration?.platform,
        }),
      )
      .catch(reportCrash)
  }, [userId, isOnline, push, reportCrash, changeProfile])
}
