const FavouriteStops = (): null => null

export default FavouriteStops
