import IconButton from "components/IconButton/IconButton"
import { useAppDispatch } from "hooks/useStore"
import { useToast } from "hooks/useToast"
import Star from "lucide-react-native/icons/star"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { favouritesChanged, MOST_FAVOURITE_STOPS } from "store/rider/slice"
import { useFavouriteStops } from "../../hooks/useFavouriteStops"

const FavouriteButton = ({ stopId }: { stopId: string }): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const toast = useToast()
  const ids = useFavouriteStops().map(({ id }) => id)
  const saved = ids.includes(stopId)

  const toggle = (): void => {
    const next = saved ? ids.filter((id) => id !== stopId) : [...ids, stopId]
    if (next.length > MOST_FAVOURITE_STOPS)
      return toast(t("bus_favourites_full", { most: MOST_FAVOURITE_STOPS }))
    dispatch(favouritesChanged(next))
    toast(t(saved ? "bus_favourite_removed" : "bus_favourite_added"))
  }

  return (
    <IconButton
      icon={Star}
      tone={saved ? "accent" : "ink"}
      filled={saved}
      label={t(saved ? "bus_favourite_remove" : "bus_favourite_add")}
      onPress={toggle}
    />
  )
}

export default FavouriteButton
