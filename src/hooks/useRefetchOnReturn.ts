import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useRef } from "react"

type Refetchable = { refetch: () => unknown; isUninitialized: boolean }

/** A screen stays mounted under others and in a tab, so coming back to it must ask again. */
export const useRefetchOnReturn = ({ refetch, isUninitialized }: Refetchable): void => {
  const hasLeft = useRef(false)
  useFocusEffect(
    useCallback(() => {
      if (isUninitialized) return
      if (hasLeft.current) refetch()
      return () => {
        hasLeft.current = true
      }
    }, [refetch, isUninitialized]),
  )
}
