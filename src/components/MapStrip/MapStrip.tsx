import type { Point } from "@meydan/contracts"
import { pinMarker } from "components/MapMarks/MapMarks"
import { useDevice } from "hooks/useServices"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

type Props = { point: Point; label: string }

/** A still map with one pin, for detail pages. */
const MapStrip = ({ point, label }: Props): ReactElement => {
  const { t } = useTranslation()
  const { Map } = useDevice()
  return (
    <View className="pointer-events-none h-40 overflow-hidden rounded-box border border-hairline">
      <Map
        key={`${point.lat},${point.lng}`}
        still
        label={t("map")}
        initialFocus={{ centre: point, zoom: 16 }}
        markers={[pinMarker("pin", point, label)]}
      />
    </View>
  )
}

export default MapStrip
