import { MAX_QUESTION_LENGTH, questionSchema } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import IconButton from "components/IconButton/IconButton"
import { useOnline } from "hooks/useOnline"
import CircleStop from "lucide-react-native/icons/circle-stop"
import SendHorizontal from "lucide-react-native/icons/send-horizontal"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { TextInput, View } from "react-native"
import { colors, shadows } from "theme"

type Props = {
  text: string
  isAnswering: boolean
  onTextChange: (text: string) => void
  onSend: () => void
  onStop: () => void
}

const Composer = ({ text, isAnswering, onTextChange, onSend, onStop }: Props): ReactElement => {
  const { t } = useTranslation()
  const isOnline = useOnline()
  const isValid = questionSchema.safeParse({ text }).success
  const isTooLong = !isValid && text.trim() !== ""

  return (
    <View className="gap-1.5 bg-surface px-4 py-2.5" style={shadows.bar}>
      <View className="flex-row items-end rounded-raised border border-outline pl-4 pr-1">
        <TextInput
          multiline
          aria-label={t("assistant_question")}
          placeholder={t("assistant_placeholder")}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          value={text}
          onChangeText={onTextChange}
          className="max-h-[120px] min-h-11 min-w-0 flex-1 px-0 py-2.5 font-regular text-body text-ink outline-none"
        />
        {isAnswering ? (
          <IconButton icon={CircleStop} label={t("assistant_stop")} onPress={onStop} />
        ) : (
          <IconButton
            icon={SendHorizontal}
            tone="accent"
            label={t("assistant_send")}
            disabled={!isValid || !isOnline}
            onPress={onSend}
          />
        )}
      </View>
      {isTooLong && (
        <AppText role="alert" variant="caption" tone="accent" className="text-center">
          {t("assistant_too_long", { maxLength: MAX_QUESTION_LENGTH })}
        </AppText>
      )}
      {!isOnline && (
        <AppText variant="caption" tone="muted" className="text-center">
          {t("assistant_offline")}
        </AppText>
      )}
    </View>
  )
}

export default Composer
