import LoadFailure from "components/LoadFailure/LoadFailure"
import Wordmark from "components/Wordmark/Wordmark"
import { useDeviceSignals } from "hooks/useDeviceSignals"
import { useDevice } from "hooks/useServices"
import { useAppDispatch, useAppSelector } from "hooks/useStore"
import i18n from "locales/i18n"
import { type ReactElement, useEffect, useLayoutEffect } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { useTownQuery } from "services/api/town"
import { townLearned } from "store/settings/slice"
import { colors } from "theme"
import Shell from "./Shell"

/** Holds the screens back until the town is known, which takes a call on the first launch only. */
const Launch = (): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { preferredLanguage } = useDevice()
  const language = useAppSelector((state) => state.settings.language) ?? preferredLanguage
  const townKnown = useAppSelector((state) => state.settings.town !== null)
  const { data: town, error, isFetching, refetch } = useTownQuery()
  useDeviceSignals()

  useLayoutEffect(() => void i18n.changeLanguage(language), [language])
  useEffect(() => {
    if (town) dispatch(townLearned(town))
  }, [town, dispatch])

  if (townKnown) return <Shell />
  return (
    <View className="flex-1 items-center justify-center gap-6 bg-surface">
      {error && !isFetching ? (
        <LoadFailure error={error} onRetry={refetch} />
      ) : (
        <>
          <Wordmark height={44} />
          <ActivityIndicator aria-label={t("loading")} color={colors.accent} />
        </>
      )}
    </View>
  )
}

export default Launch
