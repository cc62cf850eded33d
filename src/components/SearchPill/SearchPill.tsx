import AppText from "components/AppText/AppText"
import IconButton from "components/IconButton/IconButton"
import Tap from "components/Tap/Tap"
import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { TextInput, View } from "react-native"
import { colors, shadows } from "theme"

const PILL = "flex-row items-center gap-2 rounded-full border border-outline bg-surface pl-3.5"

type Props = { hint: string } & (
  { onPress: () => void } | { value: string; onChange: (text: string) => void; autoFocus?: boolean }
)

/** A search field, or with `onPress` a button that looks like one. */
const SearchPill = (props: Props): ReactElement => {
  const { t } = useTranslation()
  const searchIcon = <Search size={16} strokeWidth={2.4} color={colors.accent} />

  if ("onPress" in props) {
    return (
      <Tap onPress={() => props.onPress()} style={shadows.pill} className={PILL}>
        {searchIcon}
        <AppText tone="muted" numberOfLines={1} className="flex-1 pr-3.5">
          {props.hint}
        </AppText>
      </Tap>
    )
  }
  return (
    <View style={shadows.pill} className={PILL}>
      {searchIcon}
      <TextInput
        role="searchbox"
        aria-label={props.hint}
        placeholder={props.hint}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        value={props.value}
        onChangeText={props.onChange}
        autoFocus={props.autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        className="min-h-11 min-w-0 flex-1 p-0 font-regular text-input text-ink outline-none"
      />
      {props.value !== "" && (
        <IconButton icon={X} tone="muted" label={t("clear")} onPress={() => props.onChange("")} />
      )}
    </View>
  )
}

export default SearchPill
