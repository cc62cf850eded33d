import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

/** The red ground of the tab's first card, with rings like those of a square's paving. */
const RedPanel = ({ children }: { children: ReactNode }): ReactElement => (
  <View className="overflow-hidden rounded-t-raised bg-accent p-5">
    <View className="absolute -right-20 -top-24 h-64 w-64 items-center justify-center rounded-full bg-ink/5">
      <View className="h-44 w-44 items-center justify-center rounded-full bg-ink/5">
        <View className="h-24 w-24 rounded-full bg-ink/10" />
      </View>
    </View>
    {children}
  </View>
)

export default RedPanel
