import type { MerchantAccount } from "@meydan/contracts"
import Button from "components/Button/Button"
import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import RecordRow from "components/RecordRow/RecordRow"
import { useFormat } from "hooks/useFormat"
import Store from "lucide-react-native/icons/store"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useRevokeMerchantMutation } from "services/api/staff"

const MerchantRow = ({ merchant }: { merchant: MerchantAccount }): ReactElement => {
  const { t } = useTranslation()
  const address = useFormat().phone(merchant.address)
  const name = merchant.displayName || address
  const [asking, setAsking] = useState(false)
  const [revoke, { isLoading, error }] = useRevokeMerchantMutation()

  return (
    <>
      <RecordRow
        title={name}
        lines={[name !== address && address]}
        trailing={
          <Button
            kind="link"
            label={t("staff_merchants_revoke")}
            spokenLabel={t("staff_merchants_revoke_of", { name })}
            onPress={() => setAsking(true)}
          />
        }
      />
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        icon={Store}
        title={t("staff_merchants_revoke_question")}
        text={t("staff_merchants_revoke_hint", { name })}
        confirmLabel={t("staff_merchants_revoke")}
        onConfirm={() => void revoke(merchant.id)}
        writes
        busy={isLoading}
        error={error}
      />
    </>
  )
}

export default MerchantRow
