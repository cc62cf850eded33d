import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import { useOpenLink } from "hooks/useOpenLink"
import { useOutside } from "hooks/useOutside"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement, ReactNode } from "react"
import { Text } from "react-native"
import { colors } from "theme"

type Props = {
  url: string
  /** The link is a paragraph of its own, and is drawn as a button. */
  standalone?: boolean
  children: ReactNode
}

/** Opens screens and phone numbers. Any other URL may be a model's invention, so it is plain text. */
const AnswerLink = ({ url, standalone = false, children }: Props): ReactElement => {
  const openLink = useOpenLink()
  const outside = useOutside()
  const isPhoneNumber = url.startsWith("tel:")
  if (!isPhoneNumber && !url.startsWith("meydan://")) return <AppText>{children}</AppText>

  const handlePress = (): void => (isPhoneNumber ? outside.call(url) : openLink(url))
  if (!standalone) {
    return (
      <Text role="link" onPress={handlePress} className="text-accent underline">
        {children}
      </Text>
    )
  }
  return (
    <Tap
      onPress={handlePress}
      className="flex-row items-center gap-2 rounded-box border border-outline bg-surface px-3 py-2"
    >
      <AppText variant="secondary" weight={600} tone="accent" className="flex-1">
        {children}
      </AppText>
      <ChevronRight size={18} color={colors.accent} />
    </Tap>
  )
}

export default AnswerLink
