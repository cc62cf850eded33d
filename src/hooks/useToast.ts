import { useCallback } from "react"
import { toastShown } from "store/toast/slice"
import { useAppDispatch } from "./useStore"

/** Shows a short confirmation. Errors that need an answer belong beside their cause instead. */
export const useToast = (): ((text: string) => void) => {
  const dispatch = useAppDispatch()
  return useCallback((text) => void dispatch(toastShown({ text })), [dispatch])
}
