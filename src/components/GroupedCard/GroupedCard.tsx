import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import { useFormat } from "hooks/useFormat"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

type Props = {
  label?: string
  action?: { label: string; onPress: () => void }
  /** Leaves the padding to the rows inside. */
  flush?: boolean
  children: ReactNode
}

const GroupedCard = ({ label, action, flush = false, children }: Props): ReactElement => {
  const format = useFormat()
  return (
    <View className="gap-2">
      {label ? (
        <View className="flex-row items-center justify-between gap-3">
          <AppText role="heading" variant="caption" weight={700} tone="muted" className="shrink">
            {format.capitals(label)}
          </AppText>
          {action && <Button kind="link" {...action} className="-my-2 max-w-[50%]" />}
        </View>
      ) : null}
      <View
        className={clsx(
          "overflow-hidden rounded-card border border-hairline bg-surface",
          !flush && "gap-3 p-3.5",
        )}
      >
        {children}
      </View>
    </View>
  )
}

export default GroupedCard
