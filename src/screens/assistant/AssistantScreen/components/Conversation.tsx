import { skipToken } from "@reduxjs/toolkit/query"
import QueryView from "components/QueryView/QueryView"
import { type Dispatch, type ReactElement, type SetStateAction, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, Keyboard, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { useGetChatMessagesInfiniteQuery } from "services/api/assistant"
import { failureOf } from "services/failure"
import { groupExchanges } from "../exchanges"
import { useQuestionSender } from "../useQuestionSender"
import Composer from "./Composer"
import ExchangeList from "./ExchangeList"
import Greeting from "./Greeting"
import QuestionFailure from "./QuestionFailure"

type Props = {
  /** `undefined` for a new chat. Read on mount only. */
  initialThreadId: string | undefined
  draft: string
  onDraftChange: Dispatch<SetStateAction<string>>
  onThreadDeleted: () => void
}

const Conversation = ({
  initialThreadId,
  draft,
  onDraftChange,
  onThreadDeleted,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const { threadId, sentMessages, pendingExchange, failure, sendQuestion, cancelQuestion } =
    useQuestionSender(initialThreadId)
  const isStoredThread =
    threadId !== undefined && (threadId === initialThreadId || sentMessages.length > 0)
  const query = useGetChatMessagesInfiniteQuery(isStoredThread ? threadId : skipToken, {
    refetchOnMountOrArgChange: true,
  })
  const loadedMessages = query.currentData?.pages.flatMap((page) => page.items) ?? []
  const exchanges = groupExchanges([...loadedMessages, ...sentMessages]).concat(
    pendingExchange ?? [],
  )

  const isDeleted = query.isError && failureOf(query.error).code === "not_found"
  useEffect(() => {
    if (isDeleted) onThreadDeleted()
  }, [isDeleted, onThreadDeleted])

  const askQuestion = async (question: string): Promise<void> => {
    Keyboard.dismiss()
    const isAnswered = await sendQuestion(question)
    if (isAnswered) AccessibilityInfo.announceForAccessibility(t("assistant_answered"))
    // An unanswered question returns to the composer, before anything typed in the meantime.
    else onDraftChange((text) => (text.includes(question) ? text : `${question}\n${text}`.trim()))
  }

  const sendDraft = (): void => {
    onDraftChange("")
    void askQuestion(draft.trim())
  }

  const renderContent = (): ReactElement => {
    if (exchanges.length > 0) {
      return (
        <ExchangeList
          exchanges={exchanges}
          isLoadingOlder={query.isFetchingNextPage}
          onLoadOlder={query.hasNextPage ? () => void query.fetchNextPage() : undefined}
        />
      )
    }
    const greeting = <Greeting onAsk={(question) => void askQuestion(question)} />
    return isStoredThread ? <QueryView query={query}>{() => greeting}</QueryView> : greeting
  }

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1 overflow-hidden">{renderContent()}</View>
      {failure && (
        <QuestionFailure failure={failure} onRetry={draft.trim() ? sendDraft : undefined} />
      )}
      <Composer
        text={draft}
        isAnswering={pendingExchange !== undefined}
        onTextChange={onDraftChange}
        onSend={sendDraft}
        onStop={cancelQuestion}
      />
    </KeyboardAvoidingView>
  )
}

export default Conversation
