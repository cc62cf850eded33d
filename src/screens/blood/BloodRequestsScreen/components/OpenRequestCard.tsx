import { type BloodRequest, metresBetween } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import Button from "components/Button/Button"
import Fact from "components/Fact/Fact"
import { useFormat } from "hooks/useFormat"
import { useAppSelector } from "hooks/useStore"
import { useUser } from "hooks/useUser"
import CircleCheck from "lucide-react-native/icons/circle-check"
import MapPin from "lucide-react-native/icons/map-pin"
import UserRound from "lucide-react-native/icons/user-round"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import BloodCard from "screens/blood/components/BloodCard"
import { matchesUser } from "screens/blood/groups"
import { canOffer } from "screens/blood/offer"

const OpenRequestCard = ({ request }: { request: BloodRequest }): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const user = useUser()
  const point = useAppSelector((state) => state.position.point)
  const { id, location, myOffer, mine } = request

  const offer = (): void => {
    navigation.navigate("BloodRequest", { id, offering: true })
    if (!user) navigation.navigate("SignIn")
  }
  const offerButton = (
    <Button
      key="offer"
      label={t("blood_offer")}
      spokenLabel={`${t("blood_offer")}: ${request.hospital}`}
      onPress={offer}
    />
  )

  return (
    <BloodCard request={request} actions={canOffer(request) ? [offerButton] : undefined}>
      {point && location && (
        <Fact icon={MapPin} text={format.distance(metresBetween(point, location))} />
      )}
      {mine && <Fact icon={UserRound} text={t("blood_yours")} />}
      {myOffer === "coming" && (
        <Fact icon={CircleCheck} tone="success" text={t("blood_expected")} />
      )}
      {myOffer === "donated" && <Fact icon={CircleCheck} tone="success" text={t("blood_thanks")} />}
      {canOffer(request) && matchesUser(request, user) && (
        <Fact icon={CircleCheck} tone="success" text={t("blood_matches_you")} />
      )}
    </BloodCard>
  )
}

export default memo(OpenRequestCard)
