import type { PlaceBoard } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import GroupedCard from "components/GroupedCard/GroupedCard"
import Tap from "components/Tap/Tap"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { View } from "react-native"
import { colors } from "theme"
import StageResult from "./StageResult"

/** Lists the round's places. Each row links to the place's detail screen. */
const PlaceRecap = ({ board }: { board: PlaceBoard }): ReactElement => {
  const navigation = useNavigation()
  const outcomes = board.stages.flatMap(({ outcome }) => outcome ?? [])
  return (
    <GroupedCard>
      {outcomes.map((outcome) => (
        <Tap
          key={outcome.place.id}
          onPress={() => navigation.navigate("Place", { id: outcome.place.id })}
          className="-mr-1.5 flex-row items-center gap-0.5"
        >
          <View className="flex-1">
            <StageResult outcome={outcome} />
          </View>
          <ChevronRight size={18} color={colors.muted} />
        </Tap>
      ))}
    </GroupedCard>
  )
}

export default PlaceRecap
