import AppText from "components/AppText/AppText"
import IconTile from "components/IconTile/IconTile"
import Tap from "components/Tap/Tap"
import { useOpenLink } from "hooks/useOpenLink"
import BusFront from "lucide-react-native/icons/bus-front"
import Droplet from "lucide-react-native/icons/droplet"
import Landmark from "lucide-react-native/icons/landmark"
import Megaphone from "lucide-react-native/icons/megaphone"
import Pill from "lucide-react-native/icons/pill"
import Sparkles from "lucide-react-native/icons/sparkles"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const TILES = [
  { link: "assistant", icon: Sparkles },
  { link: "requests", icon: Megaphone },
  { link: "buses", icon: BusFront },
  { link: "guide", icon: Landmark },
  { link: "pharmacies", icon: Pill },
  { link: "blood", icon: Droplet },
] as const

const QuickAccess = (): ReactElement => {
  const { t } = useTranslation()
  const openLink = useOpenLink()
  return (
    <View className="flex-row flex-wrap gap-y-4 px-4">
      {TILES.map(({ link, icon }) => (
        <View key={link} className="min-w-[33%] grow">
          <Tap onPress={() => openLink(link)} className="items-center gap-1.5 px-1">
            <IconTile icon={icon} />
            <AppText variant="secondary" weight={600} className="text-center">
              {t(`home_tile_${link}`)}
            </AppText>
          </Tap>
        </View>
      ))}
    </View>
  )
}

export default QuickAccess
