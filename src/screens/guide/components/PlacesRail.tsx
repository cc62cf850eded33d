const PlacesRail = (): null => null

export default PlacesRail
