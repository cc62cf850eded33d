import { matchesSearch } from "@meydan/contracts"
import Button from "components/Button/Button"
import ChoiceRow from "components/ChoiceRow/ChoiceRow"
import EmptyState from "components/EmptyState/EmptyState"
import ItemList from "components/ItemList/ItemList"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import SearchPill from "components/SearchPill/SearchPill"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { NoticeTarget, TargetOptions } from "../types"

type Props<Target> = TargetOptions<Target> & {
  selectedIds: string[]
  onChange: (ids: string[]) => void
  onClose: () => void
}

/** A searchable multi-select list of lines or stops. */
const TargetPicker = <Target extends NoticeTarget>({
  label,
  query,
  getDescription,
  selectedIds,
  onChange,
  onClose,
}: Props<Target>): ReactElement => {
  const { t } = useTranslation()
  const [searchText, setSearchText] = useState("")
  // Rows are sorted by the initial selection, so that checking a row does not move it.
  const [initialIds] = useState(() => new Set(selectedIds))

  const getMatches = (targets: Target[]): Target[] =>
    targets
      .filter(({ name }) => matchesSearch(name, searchText))
      .sort((a, b) => Number(initialIds.has(b.id)) - Number(initialIds.has(a.id)))

  const renderTarget = (target: Target): ReactElement => (
    <View className="mx-4 border-b border-hairline">
      <ChoiceRow
        role="checkbox"
        label={target.name}
        hint={getDescription(target)}
        checked={selectedIds.includes(target.id)}
        onChange={(checked) =>
          onChange(
            checked ? [...selectedIds, target.id] : selectedIds.filter((id) => id !== target.id),
          )
        }
      />
    </View>
  )

  return (
    <Screen
      layout="fixed"
      title={label}
      subtitle={t("service_notice_selected_count", { total: selectedIds.length })}
      leading="close"
      onLeave={onClose}
      footer={<Button large label={t("done")} onPress={onClose} />}
    >
      <View className="px-4 py-3">
        <SearchPill hint={t("service_notice_search")} value={searchText} onChange={setSearchText} />
      </View>
      <QueryView query={query}>
        {(targets) => (
          <ItemList
            items={getMatches(targets)}
            renderItem={renderTarget}
            empty={
              <EmptyState
                icon={SearchX}
                title={t("service_notice_no_match_title")}
                text={t(
                  targets.length > 0 ? "service_notice_no_match" : "feed_health_no_timetable",
                )}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  )
}

export default TargetPicker
