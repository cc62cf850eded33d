import { DUPLICATE_METRES, type RequestCase } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import Fact from "components/Fact/Fact"
import GroupedCard from "components/GroupedCard/GroupedCard"
import MapStrip from "components/MapStrip/MapStrip"
import Notice from "components/Notice/Notice"
import { useOpenLink } from "hooks/useOpenLink"
import Navigation from "lucide-react-native/icons/navigation"
import User from "lucide-react-native/icons/user"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import RequestOverview from "screens/requests/components/RequestOverview"
import RequestRow from "screens/requests/components/RequestRow"
import Timeline from "screens/requests/components/Timeline"

type Props = { request: RequestCase; onOpenOther: (id: string) => void }

const CaseFile = ({ request, onOpenOther }: Props): ReactElement => {
  const { t } = useTranslation()
  const openLink = useOpenLink()
  const { fixed, ownerName, duplicates, lat, lng } = request

  return (
    <>
      {fixed === true && <Notice tone="success" text={t("queue_confirmed_hint")} />}
      {fixed === false && <Notice tone="warning" text={t("queue_disputed_hint")} />}
      <RequestOverview request={request}>
        {ownerName !== "" && <Fact icon={User} text={ownerName ?? t("queue_owner_gone")} />}
      </RequestOverview>
      {duplicates.length > 0 && (
        <GroupedCard flush label={t("queue_duplicates")}>
          <AppText variant="secondary" tone="muted" className="px-4 pt-3.5">
            {t("queue_duplicates_hint", { metres: DUPLICATE_METRES })}
          </AppText>
          <View className="-mb-px">
            {duplicates.map((other) => (
              <RequestRow key={other.id} request={other} onPress={() => onOpenOther(other.id)} />
            ))}
          </View>
        </GroupedCard>
      )}
      <Timeline request={request} />
      <GroupedCard label={t("request_place")}>
        <MapStrip point={{ lat, lng }} label={t("pin")} />
        <Button
          kind="secondary"
          icon={Navigation}
          label={t("directions")}
          onPress={() =>
            openLink(`route?to=${lat},${lng}&name=${encodeURIComponent(request.title)}`)
          }
        />
      </GroupedCard>
    </>
  )
}

export default CaseFile
