import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import ProgressBar from "components/ProgressBar/ProgressBar"
import Screen from "components/Screen/Screen"
import type { FC, ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { SvgProps } from "react-native-svg"

type Action = { label: string; onPress: () => void }

type Props = {
  step: number
  steps: number
  onBack: () => void
  drawing: FC<SvgProps>
  title: string
  hint: string
  accept: Action
  decline: Action
}

const OfferStep = ({
  step,
  steps,
  onBack,
  drawing: Drawing,
  title,
  hint,
  accept,
  decline,
}: Props): ReactElement => {
  const { t } = useTranslation()
  return (
    <Screen onLeave={onBack}>
      <ProgressBar thin label={t("onboarding_step", { step, steps })} value={step} max={steps} />
      <View className="grow items-center justify-center gap-3 p-6">
        <View aria-hidden className="mb-3 aspect-[4/3] w-full max-w-[360px]">
          <Drawing width="100%" height="100%" />
        </View>
        <AppText role="heading" variant="large" className="text-center">
          {title}
        </AppText>
        <AppText tone="muted" className="text-center">
          {hint}
        </AppText>
      </View>
      <View className="gap-3 px-6">
        <Button large {...accept} />
        <Button large kind="secondary" {...decline} />
      </View>
    </Screen>
  )
}

export default OfferStep
