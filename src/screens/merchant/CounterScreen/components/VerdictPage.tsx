import type { Voucher } from "@meydan/contracts"
import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import Screen from "components/Screen/Screen"
import { useFormat } from "hooks/useFormat"
import Check from "lucide-react-native/icons/check"
import Hourglass from "lucide-react-native/icons/hourglass"
import SearchX from "lucide-react-native/icons/search-x"
import X from "lucide-react-native/icons/x"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, ScrollView, View } from "react-native"
import { failureOf } from "services/failure"
import { colors } from "theme"

type Verdict =
  | { kind: "accepted"; voucher: Voucher }
  | { kind: "voucher_used" | "voucher_expired"; at: string }
  | { kind: "voucher_not_found" }

/** A lost connection or too many guesses say nothing about the voucher, so they are no verdict. */
export const verdictOf = (attempt: { data?: Voucher; error?: unknown }): Verdict | undefined => {
  if (attempt.data) return { kind: "accepted", voucher: attempt.data }
  const { code: kind, details } = failureOf(attempt.error)
  if (kind === "voucher_used" || kind === "voucher_expired")
    return { kind, at: String(details?.at) }
  return kind === "voucher_not_found" ? { kind } : undefined
}

const LOOKS = {
  accepted: { ground: "bg-success", colour: colors.success, Glyph: Check },
  voucher_used: { ground: "bg-accent", colour: colors.accent, Glyph: X },
  voucher_expired: { ground: "bg-warning", colour: colors.warning, Glyph: Hourglass },
  voucher_not_found: { ground: "bg-charcoal", colour: colors.charcoal, Glyph: SearchX },
}

const Explanation = ({ verdict }: { verdict: Verdict }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  if (verdict.kind !== "accepted") {
    const when = "at" in verdict ? format.moment(verdict.at) : ""
    return (
      <AppText variant="tab" weight={500} tone="surface" className="text-center">
        {t(`merchant_${verdict.kind}_hint`, { when })}
      </AppText>
    )
  }
  const { title, titleEn, description, descriptionEn } = verdict.voucher
  return (
    <View className="w-full gap-2 rounded-raised bg-surface p-5">
      <AppText variant="caption" weight={700} tone="success" className="text-center">
        {format.capitals(t("merchant_hand_over"))}
      </AppText>
      <AppText variant="large" className="text-center">
        {format.content(title, titleEn)}
      </AppText>
      <AppText variant="secondary" tone="muted" className="text-center">
        {format.content(description, descriptionEn)}
      </AppText>
    </View>
  )
}

type Props = { verdict: Verdict; code: string; onNext: () => void }

/** Fills the screen with one colour, so that it can be read from across a counter. */
const VerdictPage = ({ verdict, code, onNext }: Props): ReactElement => {
  const { t } = useTranslation()
  const { ground, colour, Glyph } = LOOKS[verdict.kind]
  const headline = t(`merchant_${verdict.kind}`)
  const nextLabel = t(verdict.kind === "voucher_not_found" ? "merchant_correct" : "merchant_next")

  useEffect(() => AccessibilityInfo.announceForAccessibility(headline), [headline])

  return (
    <Screen
      layout="fixed"
      title={t("merchant_counter")}
      subtitle={code}
      footer={<Button large kind="secondary" label={nextLabel} onPress={onNext} />}
    >
      <ScrollView
        tabIndex={0}
        className={clsx("flex-1", ground)}
        contentContainerClassName="grow items-center justify-center gap-5 p-6"
      >
        <View className="rounded-full bg-surface p-7">
          <Glyph size={72} strokeWidth={2.4} color={colour} />
        </View>
        <AppText role="heading" variant="large" tone="surface" className="text-center">
          {headline}
        </AppText>
        <Explanation verdict={verdict} />
      </ScrollView>
    </Screen>
  )
}

export default VerdictPage
