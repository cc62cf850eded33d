import type { PrayerName } from "@meydan/contracts"
import CloudSun from "lucide-react-native/icons/cloud-sun"
import MoonStar from "lucide-react-native/icons/moon-star"
import Sun from "lucide-react-native/icons/sun"
import SunMoon from "lucide-react-native/icons/sun-moon"
import Sunrise from "lucide-react-native/icons/sunrise"
import Sunset from "lucide-react-native/icons/sunset"
import type { Icon } from "types/icon"

export const PRAYER_ICONS: Record<PrayerName, Icon> = {
  imsak: SunMoon,
  gunes: Sunrise,
  ogle: Sun,
  ikindi: CloudSun,
  aksam: Sunset,
  yatsi: MoonStar,
}
