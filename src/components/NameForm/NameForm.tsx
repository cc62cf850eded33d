import { nameSchema } from "@meydan/contracts"
import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import FormText from "components/FormText/FormText"
import { useAppForm } from "hooks/useAppForm"
import { useUser } from "hooks/useUser"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useChangeProfileMutation } from "services/api/account"

type Props = { buttonLabel: string; onSaved?: () => void }

/** Sets the signed-in user's name, at sign-up and from the profile. */
const NameForm = ({ buttonLabel, onSaved }: Props): ReactElement => {
  const { t } = useTranslation()
  const form = useAppForm(nameSchema, { displayName: useUser()?.displayName })
  const [changeProfile] = useChangeProfileMutation()

  const save = form.submit(async (values) => {
    await changeProfile(values).unwrap()
    onSaved?.()
  })

  return (
    <>
      <FormText
        control={form.control}
        name="displayName"
        large
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        label={t("name_label")}
        onSubmitEditing={save}
      />
      <FailureNotice error={form.failure} />
      <Button large writes label={buttonLabel} busy={form.busy} onPress={save} />
    </>
  )
}

export default NameForm
