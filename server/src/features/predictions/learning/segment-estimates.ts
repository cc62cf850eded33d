import type { Pattern, Timing } from "../../timetable/index.ts"
import type { Traversal } from "../matching/traversal.ts"
import type { Segment } from "../network/segments.ts"
import { estimateHoldingRatio } from "./holding.ts"
import type { ModelStore } from "./model-store.ts"
import { buildScheduledSegments, type ScheduledSegment } from "./scheduled-segments.ts"
import { estimateCongestionSeconds, estimateTravelSeconds } from "./travel-times.ts"

/** The model changes slowly, so buses with one pattern and timing share estimates for this long. */
const REFRESH_INTERVAL_SECONDS = 60
/** Some timetables have a different timing for every trip, so idle cache entries are evicted. */
const MAX_IDLE_SECONDS = 600

export type SegmentEstimate = {
  segment: Segment
  scheduled: ScheduledSegment
  /** The expected travel time in the current period. */
  travelSeconds: number
  congestionSeconds: number
  /** Always 0 for a road segment. */
  holdingRatio: number
}

type CacheEntry = { timing: Timing; refreshTimestamp: number; estimates: SegmentEstimate[] }

const createCacheEntry = (pattern: Pattern, timing: Timing): CacheEntry => ({
  timing,
  refreshTimestamp: -Infinity,
  estimates: buildScheduledSegments(pattern, timing).map((scheduled) => ({
    segment: scheduled.segment,
    scheduled,
    travelSeconds: scheduled.seconds,
    congestionSeconds: 0,
    holdingRatio: 0,
  })),
})

/** Returns a caching function that gives the current estimate for each segment of a traversal. */
export const createSegmentEstimator = (
  store: ModelStore,
): ((traversal: Traversal, period: number) => readonly SegmentEstimate[]) => {
  const cache = new Map<Pattern, CacheEntry[]>()

  const getCacheEntry = (pattern: Pattern, timing: Timing, timestamp: number): CacheEntry => {
    const entries = cache.get(pattern) ?? []
    const cached = entries.find((entry) => entry.timing === timing)
    if (cached) return cached
    const created = createCacheEntry(pattern, timing)
    const active = entries.filter((entry) => timestamp - entry.refreshTimestamp < MAX_IDLE_SECONDS)
    cache.set(pattern, [created, ...active])
    return created
  }

  return ({ pattern, tripInstance, timestamp }, period) => {
    // A bus without a trip uses the timing of the pattern's median trip by start time.
    const trip = tripInstance?.trip ?? pattern.trips[Math.floor(pattern.trips.length / 2)]
    if (!trip) return []
    const entry = getCacheEntry(pattern, trip.timing, timestamp)
    const ageSeconds = Math.abs(timestamp - entry.refreshTimestamp)
    if (ageSeconds < REFRESH_INTERVAL_SECONDS) return entry.estimates

    entry.refreshTimestamp = timestamp
    for (const estimate of entry.estimates) {
      const { segment, scheduled } = estimate
      estimate.travelSeconds = estimateTravelSeconds(store, scheduled, period)
      estimate.congestionSeconds = estimateCongestionSeconds(store, segment, timestamp)
      if (segment.kind === "stop") estimate.holdingRatio = estimateHoldingRatio(store, scheduled)
    }
    return entry.estimates
  }
}
