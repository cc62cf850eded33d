const BloodBanner = (): null => null

export default BloodBanner
