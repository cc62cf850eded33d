import { useNavigation } from "@react-navigation/native"
import IconButton from "components/IconButton/IconButton"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import { useUser } from "hooks/useUser"
import Bell from "lucide-react-native/icons/bell"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useInboxSummaryQuery } from "services/api/inbox"

const InboxBell = (): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useInboxSummaryQuery(undefined, { skip: !useUser() })
  useRefetchOnReturn(query)
  const unread = query.currentData?.unread ?? 0

  return (
    <IconButton
      icon={Bell}
      count={unread}
      label={unread > 0 ? t("inbox_bell_unread", { unread }) : t("inbox_title")}
      onPress={() => navigation.navigate("Inbox")}
    />
  )
}

export default InboxBell
