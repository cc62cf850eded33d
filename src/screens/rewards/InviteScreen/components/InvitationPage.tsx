import { type Invitation, INVITE_POINTS, INVITES_PER_USER } from "@meydan/contracts"
import TogetherDrawing from "assets/images/onboarding-together.svg"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import DetailSection from "components/DetailSection/DetailSection"
import Notice from "components/Notice/Notice"
import PhotoScreen from "components/PhotoScreen/PhotoScreen"
import Picture from "components/Picture/Picture"
import ProgressBar from "components/ProgressBar/ProgressBar"
import ShownCode from "components/ShownCode/ShownCode"
import { useOutside } from "hooks/useOutside"
import Copy from "lucide-react-native/icons/copy"
import Share from "lucide-react-native/icons/share-2"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

type Props = { invitation: Invitation; updatedAt: number | undefined }

const InvitationPage = ({ invitation: { code, url, used }, updatedAt }: Props): ReactElement => {
  const { t } = useTranslation()
  const outside = useOutside()
  const spent = used >= INVITES_PER_USER
  const tally = t("rewards_invite_tally", { used, limit: INVITES_PER_USER })
  const message = t("rewards_invite_message", { code, url, points: INVITE_POINTS })

  const footer = (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        large
        kind="secondary"
        icon={Copy}
        label={t("copy")}
        onPress={() => outside.copy(code)}
        className="min-w-[8rem] flex-1"
      />
      <Button
        large
        icon={Share}
        label={t("share")}
        onPress={() => outside.share(message)}
        className="min-w-[8rem] flex-1"
      />
    </View>
  )

  return (
    <PhotoScreen
      title={t("rewards_invite")}
      picture={<Picture mediaId={null} fallback={TogetherDrawing} />}
      updatedAt={updatedAt}
      footer={!spent && footer}
    >
      {spent ? (
        <Notice tone="success" text={t("rewards_invite_spent")} />
      ) : (
        <>
          <AppText>{t("rewards_invite_hint", { points: INVITE_POINTS })}</AppText>
          <ShownCode label={t("rewards_invite_code")} code={code} />
        </>
      )}
      <DetailSection title={tally}>
        <ProgressBar label={tally} value={used} max={INVITES_PER_USER} />
        <AppText variant="secondary" tone="muted">
          {t("rewards_invite_rule")}
        </AppText>
      </DetailSection>
    </PhotoScreen>
  )
}

export default InvitationPage
