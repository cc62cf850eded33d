import { type CivicRequest, takesVerdict } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import GroupedCard from "components/GroupedCard/GroupedCard"
import Notice from "components/Notice/Notice"
import ThumbsDown from "lucide-react-native/icons/thumbs-down"
import ThumbsUp from "lucide-react-native/icons/thumbs-up"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useGiveVerdictMutation } from "services/api/requests"
import PhotoComparison from "./PhotoComparison"

/** Asks the owner of a resolved request whether it was really fixed. */
const Verdict = ({ request }: { request: CivicRequest }): ReactElement => {
  const { t } = useTranslation()
  const [giveVerdict, { isLoading, originalArgs, error }] = useGiveVerdictMutation()
  if (!takesVerdict(request)) {
    return <Notice tone="success" title={t("verdict_thanks")} text={t("verdict_thanks_hint")} />
  }

  const isDisputed = request.fixed === false
  const renderButton = (fixed: boolean, label: string): ReactElement => (
    <Button
      writes
      kind={fixed ? "primary" : "secondary"}
      icon={fixed ? ThumbsUp : ThumbsDown}
      label={label}
      busy={isLoading && originalArgs?.fixed === fixed}
      onPress={() => void giveVerdict({ id: request.id, fixed })}
      className="min-w-[45%] max-w-full grow"
    />
  )

  return (
    <GroupedCard>
      <View aria-live="polite" className="gap-1">
        <AppText variant="row">
          {t(isDisputed ? "verdict_passed_on" : `verdict_question_${request.kind}`)}
        </AppText>
        <AppText variant="secondary" tone="muted">
          {t(isDisputed ? "verdict_passed_on_hint" : "verdict_hint")}
        </AppText>
      </View>
      {!isDisputed && <PhotoComparison request={request} />}
      <FailureNotice error={error} />
      <View className="flex-row flex-wrap gap-2.5">
        {!isDisputed && renderButton(false, t("verdict_no"))}
        {renderButton(true, t(isDisputed ? "verdict_fixed_now" : "verdict_yes"))}
      </View>
    </GroupedCard>
  )
}

export default Verdict
