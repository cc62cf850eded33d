import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import { useOnline } from "hooks/useOnline"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { colors } from "theme"
import type { Icon } from "types/icon"

const KINDS = {
  primary: { box: "bg-accent", idle: "bg-hairline", tone: "surface" },
  secondary: { box: "border border-outline bg-surface", idle: "bg-fill", tone: "ink" },
  link: { box: "", idle: "", tone: "accent" },
} as const

type Props = {
  label: string
  onPress: () => void
  kind?: keyof typeof KINDS
  /** The size for footers and for a screen's one main action. */
  large?: boolean
  icon?: Icon
  busy?: boolean
  disabled?: boolean
  /** It changes data on the server, so offline it is disabled and says why. */
  writes?: boolean
  /** A fuller name, where several buttons share a label. */
  spokenLabel?: string
  className?: string
}

const Button = ({
  label,
  onPress,
  kind = "primary",
  large = false,
  icon: Glyph,
  busy = false,
  disabled = false,
  writes = false,
  spokenLabel = label,
  className,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const cutOff = !useOnline() && writes
  const idle = disabled || cutOff
  const tone = idle ? "muted" : KINDS[kind].tone

  return (
    <View className={className}>
      <Tap
        aria-label={spokenLabel}
        aria-busy={busy}
        disabled={idle || busy}
        onPress={() => onPress()}
        className={clsx(
          "grow flex-row items-center justify-center gap-2 rounded-box py-2",
          kind !== "link" && "px-3",
          large && "min-h-[52px]",
          idle ? KINDS[kind].idle : KINDS[kind].box,
        )}
      >
        {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
        {!busy && Glyph && <Glyph size={18} color={colors[tone]} />}
        <AppText
          variant={large ? "header" : "secondary"}
          weight={600}
          tone={tone}
          className="shrink text-center"
        >
          {label}
        </AppText>
      </Tap>
      {cutOff && (
        <AppText variant="caption" tone="muted" className="mt-1.5 text-center">
          {t("offline_no_writes")}
        </AppText>
      )}
    </View>
  )
}

export default Button
