import { type QueueFilters, requestAgeSchema } from "@meydan/contracts"
import Button from "components/Button/Button"
import IconButton from "components/IconButton/IconButton"
import OptionChips from "components/OptionChips/OptionChips"
import Sheet from "components/Sheet/Sheet"
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useRequestWords } from "screens/requests/useRequestWords"

type Props = { filters: QueueFilters; onChange: (change: QueueFilters) => void }

const MoreFilters = ({ filters: { category, kind, age }, onChange }: Props): ReactElement => {
  const { t } = useTranslation()
  const words = useRequestWords()
  const [open, setOpen] = useState(false)
  const close = (): void => setOpen(false)
  const count = [category, kind, age].filter(Boolean).length
  const all = { value: undefined, label: t("all") }
  const ages = requestAgeSchema.options.map((value) => ({ value, label: t(`queue_age_${value}`) }))

  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={count > 0 ? t("queue_filters_in_use", { number: count }) : t("queue_filters")}
        count={count}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={close} title={t("queue_filters")}>
        <View className="gap-5 px-4 pt-2">
          <OptionChips
            label={t("request_category")}
            options={[all, ...words.categories]}
            value={category}
            onChange={(value) => onChange({ category: value })}
          />
          <OptionChips
            label={t("queue_kind")}
            options={[all, ...words.kinds]}
            value={kind}
            onChange={(value) => onChange({ kind: value })}
          />
          <OptionChips
            label={t("queue_age")}
            options={[all, ...ages]}
            value={age}
            onChange={(value) => onChange({ age: value })}
          />
          <Button large label={t("done")} onPress={close} />
        </View>
      </Sheet>
    </>
  )
}

export default MoreFilters
