import type { Place } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import { useFormat } from "hooks/useFormat"
import { useLocate } from "hooks/useLocate"
import { useUser } from "hooks/useUser"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useCheckInMutation } from "services/api/places"

type Props = { place: Place; visited: boolean }

const PlaceActions = ({ place, visited }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const user = useUser()
  const { locate, locating, dialog } = useLocate()
  const [checkIn, { isLoading, isSuccess, error }] = useCheckInMutation()
  const counted = visited || isSuccess

  const planRoute = (): void =>
    navigation.navigate("RoutePlanner", {
      to: `${place.lat},${place.lng}`,
      name: format.content(place.name, place.nameEn),
    })

  const visit = async (): Promise<void> => {
    if (!user) return navigation.navigate("SignIn")
    const position = await locate()
    if (position) await checkIn({ placeId: place.id, position })
  }

  return (
    <>
      {!counted && <FailureNotice error={error} />}
      <View className="flex-row flex-wrap items-start gap-2.5">
        <Button
          large
          kind={counted ? "primary" : "secondary"}
          label={t("guide_route")}
          onPress={planRoute}
          className="min-w-[8rem] flex-1"
        />
        {!counted && (
          <Button
            large
            writes
            label={t("guide_check_in")}
            busy={locating || isLoading}
            onPress={() => void visit()}
            className="min-w-[8.75rem] flex-1"
          />
        )}
      </View>
      {dialog}
    </>
  )
}

export default PlaceActions
