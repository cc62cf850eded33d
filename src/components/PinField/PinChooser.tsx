import type { Point } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import LocateButton from "components/LocateButton/LocateButton"
import { pinMarker } from "components/MapMarks/MapMarks"
import Screen from "components/Screen/Screen"
import Toast from "components/Toast/Toast"
import type { MapHandle } from "device/map"
import { useDevice } from "hooks/useServices"
import { useTown } from "hooks/useTown"
import { type ReactElement, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

type Props = { start: Point | null; onChoose: (point: Point) => void; onClose: () => void }

/** With no `start`, the pin stands at the town's centre and must be moved before it counts. */
const PinChooser = ({ start, onChoose, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const { Map } = useDevice()
  const { centre } = useTown()
  const map = useRef<MapHandle>(null)
  const [point, setPoint] = useState(start)

  const footer = (
    <>
      <AppText variant="secondary" tone="muted" className="text-center">
        {t("pin_hint")}
      </AppText>
      <Button
        large
        label={t("pin_confirm")}
        disabled={!point}
        onPress={() => point && onChoose(point)}
      />
    </>
  )

  return (
    <Screen layout="fixed" title={t("pin_title")} leading="close" onLeave={onClose} footer={footer}>
      <Map
        ref={map}
        label={t("map")}
        initialFocus={{ centre: start ?? centre, zoom: start ? 17 : 15 }}
        markers={[{ ...pinMarker("pin", point ?? centre, t("pin")), onDragEnd: setPoint }]}
        onPress={setPoint}
      />
      <View className="absolute bottom-4 right-4">
        <LocateButton
          onFound={(found) => {
            setPoint(found)
            map.current?.show({ centre: found, zoom: 17 })
          }}
        />
      </View>
      <Toast />
    </Screen>
  )
}

export default PinChooser
