import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import { useFormat } from "hooks/useFormat"
import { type ReactElement, useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import type { Exchange } from "../exchanges"
import ExchangeBubbles from "./ExchangeBubbles"

type Props = {
  /** Oldest first, and not empty. */
  exchanges: Exchange[]
  isLoadingOlder: boolean
  /** `undefined` when the whole thread is loaded. */
  onLoadOlder: (() => void) | undefined
}

/** Follows the newest answer until its question reaches the top, so that it is read from its start. */
const ExchangeList = ({ exchanges, isLoadingOlder, onLoadOlder }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const scrollView = useRef<ScrollView>(null)
  const [contentHeight, setContentHeight] = useState(0)
  const [newestHeight, setNewestHeight] = useState(0)
  // A drag pauses auto-scroll until the next question. An exchange's id changes once it is stored.
  const [pausedAtQuestion, setPausedAtQuestion] = useState<string>()
  const newestIndex = exchanges.length - 1
  const newestQuestion = exchanges[newestIndex]?.question
  const isPaused = pausedAtQuestion === newestQuestion

  useEffect(() => {
    if (!isPaused)
      scrollView.current?.scrollTo({ y: contentHeight - newestHeight, animated: false })
  }, [contentHeight, newestHeight, isPaused])

  const dates = exchanges.map(({ askedAt }) => format.date(askedAt))
  const rows = exchanges.map(({ id, question, answer }, index) => (
    <View key={id} className="gap-2.5 px-4 py-3">
      {dates[index] !== dates[index - 1] && (
        <AppText variant="caption" tone="muted" className="text-center">
          {dates[index]}
        </AppText>
      )}
      <ExchangeBubbles question={question} answer={answer} />
    </View>
  ))

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={(_width, height) => setContentHeight(height)}
      onScrollBeginDrag={() => setPausedAtQuestion(newestQuestion)}
    >
      {onLoadOlder && (
        <Button
          kind="link"
          label={t("assistant_load_older")}
          busy={isLoadingOlder}
          onPress={() => {
            setPausedAtQuestion(newestQuestion)
            onLoadOlder()
          }}
        />
      )}
      {rows.slice(0, newestIndex)}
      <View onLayout={({ nativeEvent }) => setNewestHeight(nativeEvent.layout.height)}>
        {rows[newestIndex]}
      </View>
    </ScrollView>
  )
}

export default ExchangeList
