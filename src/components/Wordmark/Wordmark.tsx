import Drawing from "assets/images/wordmark.svg"
import type { ReactElement } from "react"
import { View } from "react-native"

const WIDTH_OVER_HEIGHT = 4.4

const Wordmark = ({ height }: { height: number }): ReactElement => (
  <View accessible role="img" aria-label="Meydan">
    <Drawing height={height} width={height * WIDTH_OVER_HEIGHT} />
  </View>
)

export default Wordmark
