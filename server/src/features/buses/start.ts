import { MINUTE, SECOND } from "@meydan/contracts"
import type { Deps } from "../../core/deps.ts"
import type { Stop } from "../../core/feature.ts"
import { repeat } from "../../core/repeat.ts"
import { startPolling } from "./intake/poller.ts"
import { saveAccuracy } from "./learning/accuracy.ts"
import { loadModelRecords, saveModelRecords } from "./learning/model-records.ts"
import { refreshNotices } from "./notices/read.ts"

export const savePredictorState = async (deps: Deps): Promise<void> => {
  await saveModelRecords(deps)
  await saveAccuracy(deps)
}

const startTracking = async (deps: Deps): Promise<Stop> => {
  await loadModelRecords(deps)
  const stopPolling = await startPolling(deps)
  const stopSaving = repeat(deps.log, "saving learned times", MINUTE, () =>
    savePredictorState(deps),
  )
  return async () => {
    await Promise.all([stopPolling(), stopSaving()])
    await savePredictorState(deps).catch((err: unknown) => {
      deps.log.warn({ err }, "saving learned times failed")
    })
  }
}

export const start = async (deps: Deps): Promise<Stop> => {
  await refreshNotices(deps)
  const stopNotices = repeat(deps.log, "loading bus notices", 3 * SECOND, () =>
    refreshNotices(deps),
  )
  const stopTracking = deps.vehicleFeed && (await startTracking(deps))
  return async () => {
    await Promise.all([stopNotices(), stopTracking?.()])
  }
}
