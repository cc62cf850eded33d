import { type PlaceCategory, placeCategorySchema } from "@meydan/contracts"
import FoodDrawing from "assets/images/place-food.svg"
import HistoricDrawing from "assets/images/place-historic.svg"
import MuseumDrawing from "assets/images/place-museum.svg"
import NatureDrawing from "assets/images/place-nature.svg"
import type { TFunction } from "i18next"
import Amphora from "lucide-react-native/icons/amphora"
import Castle from "lucide-react-native/icons/castle"
import Trees from "lucide-react-native/icons/trees"
import Utensils from "lucide-react-native/icons/utensils"
import type { FC } from "react"
import type { SvgProps } from "react-native-svg"
import type { Option } from "types/choice"
import type { Icon } from "types/icon"

export const PLACE_LOOKS: Record<PlaceCategory, { icon: Icon; drawing: FC<SvgProps> }> = {
  historic: { icon: Castle, drawing: HistoricDrawing },
  nature: { icon: Trees, drawing: NatureDrawing },
  food: { icon: Utensils, drawing: FoodDrawing },
  museum: { icon: Amphora, drawing: MuseumDrawing },
}

export const placeCategoryOptions = (t: TFunction): Option<PlaceCategory>[] =>
  placeCategorySchema.options.map((value) => ({ value, label: t(`guide_category_${value}`) }))
