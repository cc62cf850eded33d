import { SECOND, type User } from "@meydan/contracts"
import coinBurst from "assets/animations/coin-burst.json"
import AppText from "components/AppText/AppText"
import { useFormat } from "hooks/useFormat"
import { useUser } from "hooks/useUser"
import LottieView from "lottie-react-native"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, View } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
import { shadows } from "theme"

const SHOWN_FOR = 2.2 * SECOND
const SIZE = { width: 240, height: 240 }

const Burst = ({ points }: { points: number }): ReactElement | null => {
  const { t } = useTranslation()
  const format = useFormat()
  const still = useReducedMotion()
  const [over, setOver] = useState(false)
  const text = t("rewards_earned", { points: format.number(points) })

  useEffect(() => {
    const timer = setTimeout(() => setOver(true), SHOWN_FOR)
    return () => clearTimeout(timer)
  }, [])

  useEffect(() => {
    if (!over) AccessibilityInfo.announceForAccessibility(text)
  }, [text, over])

  if (over) return null
  return (
    <View
      aria-hidden
      testID="celebration"
      style={{ pointerEvents: "none" }}
      className="absolute inset-0 items-center justify-center px-4"
    >
      {!still && (
        <LottieView source={coinBurst} autoPlay loop={false} style={SIZE} webStyle={SIZE} />
      )}
      <View style={shadows.card} className="-mt-12 rounded-full bg-charcoal px-5 py-2.5">
        <AppText variant="header" weight={700} tone="surface">
          {text}
        </AppText>
      </View>
    </View>
  )
}

const BalanceWatcher = ({ user }: { user: User }): ReactElement | null => {
  // A newcomer has no name yet, and whatever they start with has just come from an invite.
  const [seen, setSeen] = useState({ points: user.displayName ? user.points : 0, gain: 0 })
  if (user.points !== seen.points) setSeen({ points: user.points, gain: user.points - seen.points })
  return seen.gain > 0 ? <Burst key={seen.points} points={seen.gain} /> : null
}

/** Floats over every screen for a moment whenever the balance rises. Touches pass through it. */
const EarningCelebration = (): ReactElement | null => {
  const user = useUser()
  return user && <BalanceWatcher key={user.id} user={user} />
}

export default EarningCelebration
