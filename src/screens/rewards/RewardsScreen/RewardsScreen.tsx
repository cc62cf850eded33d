const RewardsScreen = (): null => null

export default RewardsScreen
