import Picture from "components/Picture/Picture"
import type { ComponentProps, ReactElement } from "react"
import { View } from "react-native"

/** A small picture to lead a record row. */
const RowPicture = (props: ComponentProps<typeof Picture>): ReactElement => (
  <View className="h-14 w-14 overflow-hidden rounded-box">
    <Picture {...props} />
  </View>
)

export default RowPicture
