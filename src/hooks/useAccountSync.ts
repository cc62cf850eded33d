import { useEffect } from "react"
import { useChangeProfileMutation, useMeQuery } from "services/api/account"
import { sessionExpired } from "store/session/slice"
import { useOnline } from "./useOnline"
import { useServices } from "./useServices"
import { useAppDispatch, useAppSelector } from "./useStore"

/** Refreshes the stored user, and sends the app's language to the server. */
export const useAccountSync = (): void => {
  const { client } = useServices()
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
}
