import { type ChatThread, GUEST_CHAT_RETENTION_DAYS } from "@meydan/contracts"
import Button from "components/Button/Button"
import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import EmptyState from "components/EmptyState/EmptyState"
import Notice from "components/Notice/Notice"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import { useUser } from "hooks/useUser"
import MessagesSquare from "lucide-react-native/icons/messages-square"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useDeleteChatThreadMutation, useGetChatThreadsInfiniteQuery } from "services/api/assistant"
import ThreadRow from "./components/ThreadRow"

const ChatHistoryScreen = ({ navigation }: ScreenProps<"ChatHistory">): ReactElement => {
  const { t } = useTranslation()
  const user = useUser()
  const query = useGetChatThreadsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })
  const [deleteThread, deletion] = useDeleteChatThreadMutation()
  const [threadToDelete, setThreadToDelete] = useState<ChatThread>()

  const closeDialog = (): void => {
    setThreadToDelete(undefined)
    deletion.reset()
  }

  const confirmDeletion = async (): Promise<void> => {
    if (!threadToDelete) return
    const { error } = await deleteThread(threadToDelete.id)
    if (!error) closeDialog()
  }

  return (
    <Screen layout="fixed" title={t("assistant_history")} updatedAt={query.fulfilledTimeStamp}>
      <PagedList
        query={query}
        header={
          user ? undefined : (
            <Notice
              text={t("assistant_guest_retention", { days: GUEST_CHAT_RETENTION_DAYS })}
              className="mx-4 mb-1 mt-4"
            />
          )
        }
        renderItem={(thread) => (
          <ThreadRow
            thread={thread}
            onOpen={() => navigation.popTo("Assistant", { threadId: thread.id })}
            onDelete={() => setThreadToDelete(thread)}
          />
        )}
        empty={
          <EmptyState
            icon={MessagesSquare}
            title={t("assistant_history_empty")}
            text={t("assistant_history_empty_hint")}
          >
            <Button label={t("assistant_ask")} onPress={() => navigation.popTo("Assistant")} />
          </EmptyState>
        }
      />
      <ConfirmDialog
        writes
        open={threadToDelete !== undefined}
        title={t("assistant_delete_title")}
        text={threadToDelete && t("assistant_delete_hint", { title: threadToDelete.title })}
        confirmLabel={t("delete")}
        busy={deletion.isLoading}
        error={deletion.error}
        onConfirm={() => void confirmDeletion()}
        onClose={closeDialog}
      />
    </Screen>
  )
}

export default ChatHistoryScreen
