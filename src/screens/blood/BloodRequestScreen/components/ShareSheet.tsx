import type { BloodRequest } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import Sheet from "components/Sheet/Sheet"
import { useFormat } from "hooks/useFormat"
import { useOutside } from "hooks/useOutside"
import Copy from "lucide-react-native/icons/copy"
import Share2 from "lucide-react-native/icons/share-2"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { groupLabel } from "screens/blood/groups"

type Props = { request: BloodRequest; open: boolean; onClose: () => void }

/** The card shows exactly the words that are shared. */
const ShareSheet = ({ request, open, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const outside = useOutside()
  const { hospital, deadline, shareUrl } = request
  const heading = t("blood_share_heading")
  const group = groupLabel(request.bloodGroup)
  // A full date, because "today" stops being true while a message is passed on.
  const when = t("blood_needed_by", { when: `${format.date(deadline)} ${format.clock(deadline)}` })
  const message = [
    `${heading}: ${group}`,
    hospital,
    when,
    t("blood_share_link", { url: shareUrl }),
  ].join("\n")

  return (
    <Sheet title={t("blood_share")} open={open} onClose={onClose}>
      <View className="gap-3.5 px-4">
        <View className="items-center gap-1 rounded-raised bg-accent p-5">
          <AppText variant="caption" weight={700} tone="surface">
            {format.capitals(heading)}
          </AppText>
          <AppText variant="figure" tone="surface">
            {group}
          </AppText>
          <AppText variant="header" tone="surface" className="text-center">
            {hospital}
          </AppText>
          <AppText variant="secondary" tone="surface" className="text-center">
            {when}
          </AppText>
        </View>
        <AppText variant="secondary" tone="muted">
          {t("blood_share_hint")}
        </AppText>
        <Button large icon={Share2} label={t("share")} onPress={() => outside.share(message)} />
        <Button
          kind="secondary"
          icon={Copy}
          label={t("copy")}
          onPress={() => outside.copy(message)}
        />
      </View>
    </Sheet>
  )
}

export default ShareSheet
