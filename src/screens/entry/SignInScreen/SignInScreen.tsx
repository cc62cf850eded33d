import { useIsFocused } from "@react-navigation/native"
import NameForm from "components/NameForm/NameForm"
import Screen from "components/Screen/Screen"
import { useBackButton } from "hooks/useBackButton"
import { useUser } from "hooks/useUser"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import AddressStep from "./components/AddressStep"
import CodeStep from "./components/CodeStep"
import StepTitle from "./components/StepTitle"

/** Address, code and, for a new user, a name. It then returns to the screen that opened it. */
const SignInScreen = ({ navigation, route }: ScreenProps<"SignIn">): ReactElement => {
  const { t } = useTranslation()
  const user = useUser()
  const showing = useIsFocused()
  const [address, setAddress] = useState("")
  const [codeSent, setCodeSent] = useState(false)
  const finished = Boolean(user?.displayName)
  const typingCode = codeSent && !user

  const changeAddress = (): void => setCodeSent(false)
  useBackButton(typingCode && showing, changeAddress)
  useEffect(() => {
    if (finished && showing) navigation.goBack()
  }, [finished, showing, navigation])

  return (
    <Screen
      layout="form"
      leading={typingCode ? "back" : "close"}
      onLeave={typingCode ? changeAddress : undefined}
    >
      {!user && !codeSent && (
        <AddressStep
          address={address}
          onSent={(sentTo) => {
            setAddress(sentTo)
            setCodeSent(true)
          }}
        />
      )}
      {typingCode && <CodeStep address={address} inviteCode={route.params?.inviteCode} />}
      {user && !finished && (
        <>
          <StepTitle title={t("sign_in_name_title")} hint={t("sign_in_name_hint")} />
          <NameForm buttonLabel={t("continue")} />
        </>
      )}
    </Screen>
  )
}

export default SignInScreen
