import { type ReactElement, useLayoutEffect, useRef } from "react"
import { View, type ViewProps } from "react-native"

/**
 * Drops layout events that arrive after the cell has unmounted, and sends the rest to its current
 * handler. FlashList throws if a handler's index is past the end of a list that has since shrunk:
 * https://github.com/Shopify/flash-list/issues/2291
 */
const ListCell = ({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement => {
  const onLayoutRef = useRef(onLayout)
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout
    return () => {
      onLayoutRef.current = undefined
    }
  }, [onLayout])
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />
}

export default ListCell
