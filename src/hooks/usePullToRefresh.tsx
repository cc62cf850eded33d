import { type ReactElement, useState } from "react"
import { RefreshControl, type RefreshControlProps } from "react-native"
import { colors } from "theme"

/** A `refreshControl` that spins for a pull, and not for polling. */
export const usePullToRefresh = (
  refresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined => {
  const [refreshing, setRefreshing] = useState(false)
  if (!refresh) return undefined

  const pull = (): void => {
    setRefreshing(true)
    void Promise.resolve(refresh()).finally(() => setRefreshing(false))
  }
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={pull}
      tintColor={colors.accent}
      colors={[colors.accent]}
    />
  )
}
