import GroupedCard from "components/GroupedCard/GroupedCard"
import MenuRow from "components/MenuRow/MenuRow"
import Screen from "components/Screen/Screen"
import { useOpenLink } from "hooks/useOpenLink"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { STAFF_MENU } from "./menu"
import { useQueueCounts } from "./useQueueCounts"

const StaffConsoleScreen = (): ReactElement => {
  const { t } = useTranslation()
  const openLink = useOpenLink()
  const queueCounts = useQueueCounts()

  const formatQueueCount = (link: string): string | undefined => {
    const total = queueCounts[link]
    return total ? t("staff_queue_count", { total }) : undefined
  }

  return (
    <Screen canvas layout="page" title={t("staff_title")}>
      {STAFF_MENU.map(({ title, rows }) => (
        <GroupedCard key={title} flush label={t(title)}>
          {rows.map(({ link, label, icon }) => (
            <MenuRow
              key={link}
              icon={icon}
              label={t(label)}
              value={formatQueueCount(link)}
              onPress={() => openLink(link)}
            />
          ))}
        </GroupedCard>
      ))}
    </Screen>
  )
}

export default StaffConsoleScreen
