import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Info from "lucide-react-native/icons/info"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import { View } from "react-native"
import { colors } from "theme"
import type { Icon } from "types/icon"

const TONES = {
  muted: { ground: "bg-fill", icon: Info },
  success: { ground: "bg-successWash", icon: CircleCheck },
  warning: { ground: "bg-warningWash", icon: TriangleAlert },
  accent: { ground: "bg-accentWash", icon: CircleAlert },
}

type Props = {
  text: string
  title?: string
  /** `accent` is for errors, which a screen reader announces. */
  tone?: keyof typeof TONES
  icon?: Icon
  action?: { label: string; onPress: () => void }
  className?: string
}

/** A note or a banner inside a page. */
const Notice = ({
  text,
  title,
  tone = "muted",
  icon: Glyph = TONES[tone].icon,
  action,
  className,
}: Props): ReactElement => (
  <View
    role={tone === "accent" ? "alert" : undefined}
    aria-live={tone === "muted" ? undefined : "polite"}
    className={clsx("flex-row gap-2.5 rounded-box p-3", TONES[tone].ground, className)}
  >
    <Glyph size={20} strokeWidth={1.8} color={colors[tone]} />
    <View className="flex-1">
      {title ? (
        <AppText variant="secondary" weight={700}>
          {title}
        </AppText>
      ) : null}
      <AppText variant="secondary">{text}</AppText>
      {action && <Button kind="link" {...action} className="-mb-3 max-w-full self-start" />}
    </View>
  </View>
)

export default Notice
