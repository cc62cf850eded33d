import { useNavigation } from "@react-navigation/native"
import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import UserRound from "lucide-react-native/icons/user-round"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Icon } from "types/icon"

type Props = { icon?: Icon; title?: string; text?: string }

/** What a guest sees in place of something that needs an account. */
const GuestPrompt = ({ icon = UserRound, title, text }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <EmptyState icon={icon} title={title ?? t("guest_title")} text={text ?? t("guest_hint")}>
      <Button label={t("sign_in")} onPress={() => navigation.navigate("SignIn")} />
    </EmptyState>
  )
}

export default GuestPrompt
