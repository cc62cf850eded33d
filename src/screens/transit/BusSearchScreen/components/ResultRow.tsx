import type { BusNotice } from "@meydan/contracts"
import StatusPill from "components/StatusPill/StatusPill"
import Tap from "components/Tap/Tap"
import { useFormat } from "hooks/useFormat"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Megaphone from "lucide-react-native/icons/megaphone"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { colors } from "theme"

type Props = { leading: ReactNode; notice?: BusNotice; onPress: () => void; children: ReactNode }

const ResultRow = ({ leading, notice, onPress, children }: Props): ReactElement => {
  const format = useFormat()
  return (
    <Tap
      onPress={onPress}
      className="ml-4 flex-row items-center gap-3 border-b border-hairline py-3 pr-4"
    >
      {leading}
      <View className="flex-1 gap-1">
        {children}
        {notice && (
          <StatusPill
            tone="warning"
            icon={Megaphone}
            label={format.content(notice.title, notice.titleEn)}
          />
        )}
      </View>
      <ChevronRight size={18} color={colors.muted} />
    </Tap>
  )
}

export default ResultRow
