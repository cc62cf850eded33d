import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import FailureNotice from "components/FailureNotice/FailureNotice"
import IconButton from "components/IconButton/IconButton"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import { useOpenLink } from "hooks/useOpenLink"
import Bell from "lucide-react-native/icons/bell"
import Settings from "lucide-react-native/icons/settings"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import {
  useInboxInfiniteQuery,
  useInboxSummaryQuery,
  useMarkInboxReadMutation,
} from "services/api/inbox"
import InboxRow from "./components/InboxRow"

const InboxScreen = ({ navigation }: ScreenProps<"Inbox">): ReactElement => {
  const { t } = useTranslation()
  const openLink = useOpenLink()
  const query = useInboxInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })
  const summary = useInboxSummaryQuery(undefined, { refetchOnMountOrArgChange: true })
  const [markRead, marking] = useMarkInboxReadMutation()
  const unread = summary.data?.unread ?? 0

  return (
    <Screen
      layout="fixed"
      title={t("inbox_title")}
      updatedAt={query.fulfilledTimeStamp}
      trailing={
        <IconButton
          icon={Settings}
          label={t("inbox_settings")}
          onPress={() => navigation.navigate("AlertSettings")}
        />
      }
    >
      <PagedList
        query={query}
        header={
          unread > 0 ? (
            <View className="px-4">
              <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <AppText variant="secondary" tone="muted">
                  {t("inbox_unread", { unread })}
                </AppText>
                <Button
                  writes
                  kind="link"
                  label={t("inbox_read_all")}
                  onPress={() => void markRead({})}
                  className="max-w-full"
                />
              </View>
              <FailureNotice error={marking.error} />
            </View>
          ) : undefined
        }
        renderItem={(item) => (
          <InboxRow
            item={item}
            onPress={() => {
              if (!item.read) void markRead({ id: item.id })
              openLink(item.link)
            }}
          />
        )}
        empty={<EmptyState icon={Bell} title={t("inbox_empty")} text={t("inbox_empty_hint")} />}
      />
    </Screen>
  )
}

export default InboxScreen
