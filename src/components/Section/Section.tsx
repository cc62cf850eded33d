import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

type Props = { title: string; hint?: string; onSeeAll?: () => void; children: ReactNode }

/** A titled part of Home or Rewards. The title has the gutter; the content sets its own. */
const Section = ({ title, hint, onSeeAll, children }: Props): ReactElement => {
  const { t } = useTranslation()
  return (
    <View className="gap-3">
      <View className="gap-1 px-4">
        <View className="flex-row flex-wrap items-center justify-between gap-3">
          <AppText role="heading" variant="section" className="shrink">
            {title}
          </AppText>
          {onSeeAll && (
            <Button
              kind="link"
              label={t("all")}
              spokenLabel={`${t("see_all")}: ${title}`}
              onPress={onSeeAll}
              className="-my-2.5"
            />
          )}
        </View>
        {hint ? (
          <AppText variant="secondary" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  )
}

export default Section
