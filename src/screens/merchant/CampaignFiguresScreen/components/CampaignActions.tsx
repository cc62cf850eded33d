import type { Campaign } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSwitchCampaignMutation } from "services/api/merchant"

const CampaignActions = ({ campaign: { id, state } }: { campaign: Campaign }): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [switchCampaign, { error, isLoading }] = useSwitchCampaignMutation()
  const paused = state === "paused"

  return (
    <>
      <FailureNotice error={error} />
      <View className="flex-row flex-wrap items-start gap-2.5">
        {state !== "ended" && (
          <Button
            large
            writes
            kind="secondary"
            label={t(paused ? "merchant_resume" : "merchant_pause")}
            busy={isLoading}
            onPress={() => void switchCampaign({ id, active: paused })}
            className="min-w-[8rem] flex-1"
          />
        )}
        <Button
          large
          label={t("edit")}
          onPress={() => navigation.navigate("CampaignEditor", { id })}
          className="min-w-[8rem] flex-1"
        />
      </View>
    </>
  )
}

export default CampaignActions
