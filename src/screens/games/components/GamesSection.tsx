const GamesSection = (): null => null

export default GamesSection
