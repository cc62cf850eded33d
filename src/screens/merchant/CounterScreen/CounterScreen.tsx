import { VOUCHER_CODE_LENGTH } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import CodeInput from "components/CodeInput/CodeInput"
import FailureNotice from "components/FailureNotice/FailureNotice"
import Screen from "components/Screen/Screen"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import uuid from "react-native-uuid"
import { useRedeemVoucherMutation } from "services/api/merchant"
import VerdictPage, { verdictOf } from "./components/VerdictPage"

const CounterScreen = (): ReactElement => {
  const { t } = useTranslation()
  const [code, setCode] = useState("")
  // The key lasts until a verdict is seen, so trying again after a lost reply shows the success.
  const [key, setKey] = useState(() => uuid.v4())
  const [redeemVoucher, attempt] = useRedeemVoucherMutation()
  const verdict = verdictOf(attempt)
  const complete = code.length === VOUCHER_CODE_LENGTH

  const redeem = (): void => {
    if (complete) void redeemVoucher({ code, key })
  }

  const next = (): void => {
    if (verdict?.kind !== "voucher_not_found") setCode("")
    setKey(uuid.v4())
    attempt.reset()
  }

  if (verdict) return <VerdictPage verdict={verdict} code={code} onNext={next} />
  return (
    <Screen layout="form" title={t("merchant_counter")}>
      <AppText>{t("merchant_counter_hint")}</AppText>
      <CodeInput
        autoFocus
        autoComplete="off"
        label={t("merchant_code")}
        length={VOUCHER_CODE_LENGTH}
        value={code}
        onChange={setCode}
        onSubmitEditing={redeem}
      />
      <FailureNotice error={attempt.error} />
      <Button
        large
        writes
        label={t("merchant_redeem")}
        disabled={!complete}
        busy={attempt.isLoading}
        onPress={redeem}
      />
    </Screen>
  )
}

export default CounterScreen
