const EarningCelebration = (): null => null

export default EarningCelebration
