const NextPrayerCard = (): null => null

export default NextPrayerCard
