import { getPharmacyLocation } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import Button from "components/Button/Button"
import Fact from "components/Fact/Fact"
import RaisedCard from "components/RaisedCard/RaisedCard"
import StatusPill from "components/StatusPill/StatusPill"
import { useFormat } from "hooks/useFormat"
import { useOutside } from "hooks/useOutside"
import Clock from "lucide-react-native/icons/clock"
import MapPin from "lucide-react-native/icons/map-pin"
import Navigation from "lucide-react-native/icons/navigation"
import Phone from "lucide-react-native/icons/phone"
import Route from "lucide-react-native/icons/route"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { DutyWithDistance } from "../sortByDistance"

const DutyCard = ({ duty }: { duty: DutyWithDistance }): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const outside = useOutside()
  const { pharmacyName: name, phone, address, distanceMetres } = duty
  const location = getPharmacyLocation(duty)

  return (
    <RaisedCard
      title={name}
      actions={[
        <Button
          key="call"
          icon={Phone}
          label={t("call")}
          spokenLabel={`${t("call")}: ${name}`}
          onPress={() => outside.call(phone)}
        />,
        location && (
          <Button
            key="route"
            kind="secondary"
            icon={Route}
            label={t("directions")}
            spokenLabel={`${t("directions")}: ${name}`}
            onPress={() =>
              navigation.navigate("RoutePlanner", { to: `${location.lat},${location.lng}`, name })
            }
          />
        ),
      ]}
    >
      <View className="my-1 max-w-full flex-row flex-wrap gap-1.5">
        {distanceMetres !== null && (
          <StatusPill icon={Navigation} label={format.distance(distanceMetres)} />
        )}
        <StatusPill
          tone="success"
          icon={Clock}
          label={t("pharmacy_duty_end", { when: format.moment(duty.dutyEnd) })}
        />
      </View>
      {address !== null && <Fact icon={MapPin} text={address} />}
      <Fact icon={Phone} text={format.phone(phone)} />
    </RaisedCard>
  )
}

export default DutyCard
