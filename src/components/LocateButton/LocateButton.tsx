import type { Point } from "@meydan/contracts"
import IconButton from "components/IconButton/IconButton"
import { useLocate } from "hooks/useLocate"
import LocateFixed from "lucide-react-native/icons/locate-fixed"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

/** The round button over a map that finds the user. */
const LocateButton = ({ onFound }: { onFound: (point: Point) => void }): ReactElement => {
  const { t } = useTranslation()
  const { locate, locating, dialog } = useLocate()
  return (
    <>
      <IconButton
        floating
        icon={LocateFixed}
        tone="accent"
        label={t("my_position")}
        disabled={locating}
        onPress={() => void locate().then((point) => point && onFound(point))}
      />
      {dialog}
    </>
  )
}

export default LocateButton
