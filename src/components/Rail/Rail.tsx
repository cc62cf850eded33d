import type { ReactElement, ReactNode } from "react"
import { ScrollView } from "react-native"

/** A horizontal row of cards that starts at the gutter, with room for their shadows. */
const Rail = ({ children }: { children: ReactNode }): ReactElement => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    className="-my-3 shrink-0 grow-0"
    contentContainerClassName="items-start gap-2.5 px-4 py-3"
  >
    {children}
  </ScrollView>
)

export default Rail
