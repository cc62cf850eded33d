import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import { useOutside } from "hooks/useOutside"
import Phone from "lucide-react-native/icons/phone"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Offering } from "../useOffering"

/** Calls the requester. The number is not persisted, so a reopened screen requests it again. */
const ContactButton = ({ offering }: { offering: Offering }): ReactElement => {
  const { t } = useTranslation()
  const { call } = useOutside()
  const phone = offering.contactPhone
  if (phone) return <Button large icon={Phone} label={t("call")} onPress={() => call(phone)} />
  return (
    <>
      <FailureNotice error={offering.error} />
      <Button
        large
        writes
        label={t("blood_show_contact")}
        busy={offering.busy}
        onPress={offering.reveal}
      />
    </>
  )
}

export default ContactButton
