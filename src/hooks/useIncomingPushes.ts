import { useEffect } from "react"
import { refreshEverything } from "store/session/effects"
import { toastShown } from "store/toast/slice"
import { useDevice } from "./useServices"
import { useAppDispatch } from "./useStore"

/** A push that arrives while the app is open shows as a toast, and renews what is on screen. */
export const useIncomingPushes = (): void => {
  const { push } = useDevice()
  const dispatch = useAppDispatch()

  useEffect(
    () =>
      push?.onMessage(({ title, body, link }) => {
        dispatch(toastShown({ text: `${title}\n${body}`, link }))
        dispatch(refreshEverything)
      }),
    [push, dispatch],
  )
}
