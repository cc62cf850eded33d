const CampaignsRail = (): null => null

export default CampaignsRail
