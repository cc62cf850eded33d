import { type BloodRequest, needsBlood } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import Fact from "components/Fact/Fact"
import RaisedCard from "components/RaisedCard/RaisedCard"
import Droplets from "lucide-react-native/icons/droplets"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import GroupBadge from "./GroupBadge"
import StatePill from "./StatePill"

type Props = { request: BloodRequest; actions?: ReactNode[]; children?: ReactNode }

/** A request in a list. `children` are further facts. */
const BloodCard = ({ request, actions, children }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id, units, coming, donated } = request
  const figures = [
    t("blood_units", { count: units }),
    donated > 0 && t("blood_count_donated", { donated }),
    coming > 0 && request.status === "open" && t("blood_count_coming", { coming }),
  ]

  return (
    <RaisedCard
      title={request.hospital}
      leading={<GroupBadge group={request.bloodGroup} faded={!needsBlood(request.status)} />}
      actions={actions}
      onPress={() => navigation.navigate("BloodRequest", { id })}
    >
      <StatePill request={request} />
      <Fact icon={Droplets} text={figures.filter(Boolean).join(" · ")} />
      {children}
    </RaisedCard>
  )
}

export default BloodCard
