import type { Standing } from "@meydan/contracts"
import { useUser } from "hooks/useUser"
import { type ReactElement, useCallback, useState } from "react"
import { useStandingQuery } from "services/api/points"
import { type Achievement, findNewAchievements } from "utils/rewards/achievements"
import AchievementBanner from "./AchievementBanner"

const AchievementQueue = ({ standing }: { standing: Standing }): ReactElement | null => {
  const [previousStanding, setPreviousStanding] = useState(standing)
  const [queue, setQueue] = useState<Achievement[]>([])
  const showNext = useCallback(() => setQueue((current) => current.slice(1)), [])

  if (standing !== previousStanding) {
    setPreviousStanding(standing)
    setQueue([...queue, ...findNewAchievements(previousStanding, standing)])
  }

  const [achievement] = queue
  if (!achievement) return null
  return <AchievementBanner key={achievement.name} achievement={achievement} onTimeout={showNext} />
}

/** Shows a banner for each level or badge that the signed-in user reaches, one at a time. */
const AchievementNotifier = (): ReactElement | null => {
  const user = useUser()
  const standing = useStandingQuery(undefined, { skip: !user }).currentData
  if (!user || !standing) return null
  return <AchievementQueue key={user.id} standing={standing} />
}

export default AchievementNotifier
