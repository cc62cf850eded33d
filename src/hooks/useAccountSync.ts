import { useEffect } from "react"
import { useChangeProfileMutation, useMeQuery } from "services/api/account"
import { sessionExpired } from "store/session/slice"
import { useOnline } from "./useOnline"
import { useServices } from "./useServices"
import { useAppDispatch, useAppSelector } from "./useStore"

/** Keeps the phone's copy of the account fresh, and the server told of its language and token. */
export const useAccountSync = (): void => {
  const { device, client } = useServices()
  const dispatch = useAppDispatch()
  const online = useOnline()
  const userId = useAppSelector((state) => state.session.user?.id)
  const accountLanguage = useAppSelector((state) => state.session.user?.language)
  const language = useAppSelector((state) => state.settings.language)
  const [changeProfile] = useChangeProfileMutation()
  useMeQuery(undefined, { skip: !userId })

  // The tokens and the user are stored apart, and the app may have been killed between the two.
  useEffect(() => {
    if (userId && !client.holdsTokens()) dispatch(sessionExpired())
    if (!userId && client.holdsTokens()) client.signOut()
  }, [userId, client, dispatch])

  useEffect(() => {
    if (online && language && accountLanguage && accountLanguage !== language) {
      void changeProfile({ language })
    }
  }, [online, language, accountLanguage, changeProfile])

  useEffect(() => {
    if (!userId || !online) return
    device.push
      ?.register()
      .then(
        (phone) => phone && changeProfile({ pushToken: phone.token, pushPlatform: phone.platform }),
      )
      .catch(device.reportCrash)
  }, [userId, online, device, changeProfile])
}
