import AppText from "components/AppText/AppText"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { colors } from "theme"
import AnswerMarkdown from "./AnswerMarkdown"

type Props = {
  question: string
  /** Empty until the first chunk arrives. */
  answer: string
}

const ExchangeBubbles = ({ question, answer }: Props): ReactElement => {
  const { t } = useTranslation()
  return (
    <>
      <View className="max-w-[80%] self-end rounded-card rounded-br-tail bg-charcoal px-3.5 py-2">
        <AppText selectable tone="surface">
          {question}
        </AppText>
      </View>
      {answer ? (
        <View className="w-[92%] rounded-card rounded-bl-tail bg-fill px-3.5 py-3">
          <AnswerMarkdown markdown={answer} />
        </View>
      ) : (
        <View className="max-w-[92%] flex-row items-center gap-2.5 self-start rounded-card rounded-bl-tail bg-fill px-3.5 py-3">
          <ActivityIndicator aria-hidden color={colors.accent} />
          <AppText variant="secondary" tone="muted" className="shrink">
            {t("assistant_answering")}
          </AppText>
        </View>
      )}
    </>
  )
}

// Memoized, so that a keystroke or a new chunk does not parse every earlier answer again.
export default memo(ExchangeBubbles)
