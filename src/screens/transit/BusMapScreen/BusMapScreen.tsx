const BusMapScreen = (): null => null

export default BusMapScreen
