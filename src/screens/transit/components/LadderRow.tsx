import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import { memo, type ReactElement } from "react"
import { View } from "react-native"

type Props = {
  colour: string
  stopId: string
  name: string
  timeLabel?: string
  isFirst?: boolean
  isLast: boolean
  isSelected: boolean
  onOpen: (stopId: string) => void
}

/** One stop in the vertical diagram of a line. */
const LadderRow = ({
  colour,
  stopId,
  name,
  timeLabel,
  isFirst = false,
  isLast,
  isSelected,
  onOpen,
}: Props): ReactElement => {
  const connectorStyle = { backgroundColor: colour }
  const isEmphasised = isFirst || isLast || isSelected

  return (
    <Tap
      onPress={() => onOpen(stopId)}
      className={clsx("flex-row items-center gap-3 px-4", isSelected && "bg-fill")}
    >
      <View className="w-7 items-center self-stretch">
        <View className="w-1.5 flex-1" style={isFirst ? undefined : connectorStyle} />
        <View
          className={clsx(
            "z-10 -my-px rounded-full bg-surface",
            isEmphasised ? "h-5 w-5 border-[5px]" : "h-3.5 w-3.5 border-[3px]",
          )}
          style={{ borderColor: colour }}
        />
        <View className="w-1.5 flex-1" style={isLast ? undefined : connectorStyle} />
      </View>
      <AppText weight={isEmphasised ? 700 : 500} className="flex-1 py-1.5">
        {name}
      </AppText>
      {timeLabel ? (
        <AppText
          variant="secondary"
          weight={isSelected ? 700 : 500}
          tone={isSelected ? "ink" : "muted"}
        >
          {timeLabel}
        </AppText>
      ) : null}
    </Tap>
  )
}

export default memo(LadderRow)
