import { useNavigation } from "@react-navigation/native"
import { addListener, removeListener } from "@reduxjs/toolkit"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { sessionExpired } from "store/session/slice"
import { useAppDispatch } from "./useStore"
import { useToast } from "./useToast"

/** When the server refuses a refresh, the user is told and taken to sign-in. */
export const useSignInOnExpiry = (): void => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const toast = useToast()

  useEffect(() => {
    const listener = {
      actionCreator: sessionExpired,
      effect: (): void => {
        toast(t("session_expired"))
        navigation.navigate("SignIn")
      },
    }
    dispatch(addListener(listener))
    return () => void dispatch(removeListener(listener))
  }, [dispatch, navigation, toast, t])
}
