import type { InboxItem, NotificationKind } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import IconTile from "components/IconTile/IconTile"
import StatusPill from "components/StatusPill/StatusPill"
import Tap from "components/Tap/Tap"
import { useFormat } from "hooks/useFormat"
import { useLanguage } from "hooks/useLanguage"
import Activity from "lucide-react-native/icons/activity"
import ClipboardList from "lucide-react-native/icons/clipboard-list"
import Droplet from "lucide-react-native/icons/droplet"
import Gift from "lucide-react-native/icons/gift"
import HeartHandshake from "lucide-react-native/icons/heart-handshake"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { Icon } from "types/icon"

const ICONS: Record<NotificationKind, Icon> = {
  blood: Droplet,
  bloodUpdate: HeartHandshake,
  staffBlood: ShieldCheck,
  request: ClipboardList,
  reward: Gift,
  operations: Activity,
}

type Props = { item: InboxItem; onPress: () => void }

const InboxRow = ({ item, onPress }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const language = useLanguage()
  const fresh = !item.read && !item.outdated
  const tone = item.outdated ? "muted" : "ink"

  return (
    <Tap onPress={onPress} className="mx-4 flex-row gap-3.5 border-b border-hairline py-3.5">
      <IconTile small icon={ICONS[item.kind]} />
      <View className="flex-1 gap-1">
        <AppText variant="row" weight={fresh ? 700 : 500} tone={tone}>
          {item.title[language]}
        </AppText>
        <AppText variant="secondary" tone={tone}>
          {item.body[language]}
        </AppText>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="caption" tone="muted">
            {format.ago(item.createdAt)}
          </AppText>
          {fresh && <StatusPill tone="accent" label={t("inbox_new")} />}
          {item.outdated && <StatusPill label={t("inbox_outdated")} />}
        </View>
      </View>
    </Tap>
  )
}

export default InboxRow
