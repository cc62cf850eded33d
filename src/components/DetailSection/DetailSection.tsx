import AppText from "components/AppText/AppText"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

type Props = { title: string; children: ReactNode }

/** A part of a detail page, under a hairline. */
const DetailSection = ({ title, children }: Props): ReactElement => (
  <View className="gap-2 border-t border-hairline pt-4">
    <AppText role="heading" weight={600}>
      {title}
    </AppText>
    {children}
  </View>
)

export default DetailSection
