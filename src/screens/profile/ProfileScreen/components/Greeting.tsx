import type { User } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import TogetherDrawing from "assets/images/onboarding-together.svg"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import { useFormat } from "hooks/useFormat"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const Greeting = ({ user }: { user: User | null }): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const format = useFormat()
  const name = user?.displayName

  return (
    <View className="gap-1 p-6 pb-4">
      {!user && (
        <View aria-hidden className="mb-3 h-44">
          <TogetherDrawing width="100%" height="100%" />
        </View>
      )}
      <AppText variant="large">
        {name ? t("profile_hello_name", { name }) : t("profile_hello")}
      </AppText>
      <AppText variant="secondary" tone="muted">
        {user ? (user.email ?? format.phone(user.phone ?? "")) : t("onboarding_account_hint")}
      </AppText>
      {!user && (
        <Button
          large
          label={t("sign_in")}
          onPress={() => navigation.navigate("SignIn")}
          className="mt-4"
        />
      )}
    </View>
  )
}

export default Greeting
