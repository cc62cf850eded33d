import type { BloodRequest } from "@meydan/contracts"
import Button from "components/Button/Button"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import CloseRequest from "./CloseRequest"

const FulfilButton = ({
  request: { id, donated, units },
}: {
  request: BloodRequest
}): ReactElement => {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <Button
        large
        writes
        kind={donated >= units ? "primary" : "secondary"}
        label={t("blood_fulfil")}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <CloseRequest id={id} how="fulfil" onClose={() => setIsConfirming(false)} />}
    </>
  )
}

export default FulfilButton
