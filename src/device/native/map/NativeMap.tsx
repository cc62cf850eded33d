import type { MapFocus, MapProps } from "device/map"
import { type ReactElement, useImperativeHandle, useState } from "react"
import { type LayoutChangeEvent, View } from "react-native"
import type { Size } from "./geometry"
import SizedMap from "./SizedMap"

/** Google Maps on Android, Apple Maps on iOS. It measures itself first: a region depends on size. */
const NativeMap = ({ ref, ...props }: MapProps): ReactElement => {
  const [size, setSize] = useState<Size>()
  const [pendingFocus, setPendingFocus] = useState<MapFocus>()
  useImperativeHandle(ref, () => ({ show: setPendingFocus }), [])

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const { width, height } = layout
    if (width > 0 && height > 0) setSize({ width, height })
  }

  return (
    <View className="flex-1 bg-fill" onLayout={handleLayout}>
      {size && (
        <SizedMap
          {...props}
          size={size}
          pendingFocus={pendingFocus}
          onFocusApplied={() => setPendingFocus(undefined)}
        />
      )}
    </View>
  )
}

export default NativeMap
