import { useIsFocused, useNavigation } from "@react-navigation/native"
import NearbyDrawing from "assets/images/onboarding-nearby.svg"
import TogetherDrawing from "assets/images/onboarding-together.svg"
import { useBackButton } from "hooks/useBackButton"
import { useDevice } from "hooks/useServices"
import { useAppDispatch } from "hooks/useStore"
import { useTown } from "hooks/useTown"
import { useUser } from "hooks/useUser"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { languageChosen, onboardingFinished } from "store/settings/slice"
import LanguageStep from "./components/LanguageStep"
import OfferStep from "./components/OfferStep"

const [LANGUAGE, POSITION, ACCOUNT] = [1, 2, 3]

const OnboardingScreen = (): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const { position } = useDevice()
  const town = useTown()
  const user = useUser()
  const [step, setStep] = useState(LANGUAGE)

  const back = (): void => setStep(step - 1)
  useBackButton(useIsFocused() && step > LANGUAGE, back)
  useEffect(() => {
    if (user && step === ACCOUNT) dispatch(onboardingFinished())
  }, [user, step, dispatch])

  if (step === LANGUAGE) {
    return (
      <LanguageStep
        onChoose={(language) => {
          dispatch(languageChosen(language))
          setStep(POSITION)
        }}
      />
    )
  }
  const progress = { step, steps: ACCOUNT, onBack: back }
  if (step === POSITION) {
    return (
      <OfferStep
        {...progress}
        drawing={NearbyDrawing}
        title={t("onboarding_position_title")}
        hint={t("onboarding_position_hint")}
        accept={{
          label: t("onboarding_position_allow"),
          onPress: () => void position.askPermission().finally(() => setStep(ACCOUNT)),
        }}
        decline={{ label: t("onboarding_position_skip"), onPress: () => setStep(ACCOUNT) }}
      />
    )
  }
  return (
    <OfferStep
      {...progress}
      drawing={TogetherDrawing}
      title={t("onboarding_account_title", { town: town.name })}
      hint={t("onboarding_account_hint")}
      accept={{ label: t("sign_in"), onPress: () => navigation.navigate("SignIn") }}
      decline={{ label: t("onboarding_guest"), onPress: () => dispatch(onboardingFinished()) }}
    />
  )
}

export default OnboardingScreen
