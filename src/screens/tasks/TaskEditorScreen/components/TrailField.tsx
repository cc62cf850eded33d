import { MOST_TRAIL_PLACES } from "@meydan/contracts"
import ChoiceRow from "components/ChoiceRow/ChoiceRow"
import Field from "components/Field/Field"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import SearchPill from "components/SearchPill/SearchPill"
import { useFormat } from "hooks/useFormat"
import { type ReactElement, useState } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { usePlaceSearch } from "screens/guide/usePlaceSearch"
import type { TaskFieldProps } from "../draft"

const MAX_SUGGESTIONS = 5

/** Lists the selected places in order, followed by a search for adding more. */
const TrailField = ({ control }: TaskFieldProps): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const [searchText, setSearchText] = useState("")
  const { query, found } = usePlaceSearch({ q: searchText })
  const { field, fieldState } = useController({ control, name: "placeIds" })

  const selectedPlaces = (field.value ?? []).flatMap(
    (id) => query.currentData?.find((place) => place.id === id) ?? [],
  )
  const selectedIds = selectedPlaces.map(({ id }) => id)
  const suggestions = found.filter(({ id }) => !selectedIds.includes(id)).slice(0, MAX_SUGGESTIONS)

  return (
    <Field
      label={t("tasks_field_places")}
      hint={t("tasks_places_hint", { max: MOST_TRAIL_PLACES })}
      error={fieldState.error?.message}
    >
      <QueryView query={query}>
        {(allPlaces) => (
          <View>
            {selectedPlaces.map(({ id, name, nameEn }, index) => (
              <ChoiceRow
                key={id}
                checked
                role="checkbox"
                label={`${index + 1}. ${format.content(name, nameEn)}`}
                onChange={() =>
                  field.onChange(selectedIds.filter((selectedId) => selectedId !== id))
                }
              />
            ))}
            <View className="my-2">
              <SearchPill hint={t("guide_search")} value={searchText} onChange={setSearchText} />
            </View>
            {suggestions.map(({ id, name, nameEn }) => (
              <ChoiceRow
                key={id}
                role="checkbox"
                checked={false}
                disabled={selectedPlaces.length >= MOST_TRAIL_PLACES}
                label={format.content(name, nameEn)}
                onChange={() => field.onChange([...selectedIds, id])}
              />
            ))}
            {found.length === 0 && (
              <Notice
                text={t(allPlaces.length > 0 ? "guide_no_match_title" : "tasks_guide_empty")}
              />
            )}
          </View>
        )}
      </QueryView>
    </Field>
  )
}

export default TrailField
