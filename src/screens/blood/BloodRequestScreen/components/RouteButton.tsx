import type { BloodRequest } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import Button from "components/Button/Button"
import Route from "lucide-react-native/icons/route"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

type Props = { request: BloodRequest }

const RouteButton = ({ request: { location, hospital } }: Props): ReactElement | null => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (!location) return null
  const destination = { to: `${location.lat},${location.lng}`, name: hospital }
  return (
    <Button
      kind="secondary"
      icon={Route}
      label={t("directions")}
      onPress={() => navigation.navigate("RoutePlanner", destination)}
    />
  )
}

export default RouteButton
