import IconButton from "components/IconButton/IconButton"
import LeaveGuard from "components/LeaveGuard/LeaveGuard"
import Screen from "components/Screen/Screen"
import MessagesSquare from "lucide-react-native/icons/messages-square"
import SquarePen from "lucide-react-native/icons/square-pen"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useCallback, useState } from "react"
import { useTranslation } from "react-i18next"
import AssistantTitle from "./components/AssistantTitle"
import Conversation from "./components/Conversation"

const AssistantScreen = ({ navigation, route }: ScreenProps<"Assistant">): ReactElement => {
  const { t } = useTranslation()
  const threadId = route.params?.threadId
  const [newChatCount, setNewChatCount] = useState(0)
  // Held here, so that unsent text survives a switch to another chat.
  const [draft, setDraft] = useState("")

  const startNewChat = useCallback(() => {
    navigation.setParams({ threadId: undefined })
    setNewChatCount((count) => count + 1)
  }, [navigation])

  return (
    <Screen
      layout="fixed"
      centre={<AssistantTitle />}
      trailing={
        <>
          <IconButton icon={SquarePen} label={t("assistant_new_chat")} onPress={startNewChat} />
          <IconButton
            icon={MessagesSquare}
            label={t("assistant_history")}
            onPress={() => navigation.navigate("ChatHistory")}
          />
        </>
      }
    >
      <Conversation
        key={`${threadId}:${newChatCount}`}
        initialThreadId={threadId}
        draft={draft}
        onDraftChange={setDraft}
        onThreadDeleted={startNewChat}
      />
      <LeaveGuard when={draft.trim() !== ""} />
    </Screen>
  )
}

export default AssistantScreen
