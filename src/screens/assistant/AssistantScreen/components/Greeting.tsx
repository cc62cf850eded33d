import Mark from "assets/images/mark.svg"
import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import { useOnline } from "hooks/useOnline"
import { useTown } from "hooks/useTown"
import BusFront from "lucide-react-native/icons/bus-front"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import Compass from "lucide-react-native/icons/compass"
import Landmark from "lucide-react-native/icons/landmark"
import Pill from "lucide-react-native/icons/pill"
import Utensils from "lucide-react-native/icons/utensils"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { colors } from "theme"

const STARTER_QUESTIONS = [
  { key: "assistant_starter_pharmacy", icon: Pill },
  { key: "assistant_starter_bus", icon: BusFront },
  { key: "assistant_starter_sights", icon: Compass },
  { key: "assistant_starter_food", icon: Utensils },
  { key: "assistant_starter_events", icon: CalendarDays },
  { key: "assistant_starter_history", icon: Landmark },
] as const

const Greeting = ({ onAsk }: { onAsk: (question: string) => void }): ReactElement => {
  const { t } = useTranslation()
  const town = useTown()
  const isOnline = useOnline()

  return (
    <ScrollView
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-center gap-6 px-4 py-6"
    >
      <View className="items-center gap-2 px-2">
        <Mark width={80} height={80} />
        <AppText role="heading" variant="large" className="mt-2 text-center">
          {t("assistant_greeting")}
        </AppText>
        <AppText tone="muted" className="text-center">
          {t("assistant_greeting_hint", { town: town.name })}
        </AppText>
      </View>
      <View className="flex-row flex-wrap justify-center gap-2">
        {STARTER_QUESTIONS.map(({ key, icon: Glyph }) => (
          <Tap
            key={key}
            disabled={!isOnline}
            onPress={() => onAsk(t(key))}
            className="max-w-full flex-row items-center gap-2 rounded-raised border border-outline px-3.5 py-2"
          >
            <View>
              <Glyph size={16} color={isOnline ? colors.accent : colors.muted} />
            </View>
            <AppText
              variant="secondary"
              weight={500}
              tone={isOnline ? "ink" : "muted"}
              className="shrink"
            >
              {t(key)}
            </AppText>
          </Tap>
        ))}
      </View>
      <AppText variant="caption" tone="muted" className="text-center">
        {t("assistant_disclaimer")}
      </AppText>
    </ScrollView>
  )
}

export default Greeting
