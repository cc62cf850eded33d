import type { Timing } from "../model.ts"

const SECONDS_A_DAY = 86_400

/** 18 km/h: a town bus with its stops. Used only beyond a trip's first or last usable time. */
const METRES_PER_SECOND = 5

type Written = { arrival?: number; departure?: number }
type Anchor = { index: number; arrival: number; departure: number }

/** The calls that have a time, with 00:05 after 23:55 read as 24:05. */
const anchorsIn = (calls: readonly Written[], repairs: Set<string>): Anchor[] => {
  let previous = 0
  const unwrap = (time: number): number => {
    const wrapped = previous - time > SECONDS_A_DAY * 0.75
    if (wrapped) repairs.add("trips whose clock restarts at midnight")
    return (previous = wrapped ? time + SECONDS_A_DAY : time)
  }
  const anchors: Anchor[] = []
  calls.forEach((call, index) => {
    const written = call.arrival ?? call.departure
    if (written === undefined) return
    const [arrival, departure] = [unwrap(written), unwrap(call.departure ?? written)]
    if (departure < arrival) repairs.add("trips that leave a stop before reaching it")
    anchors.push({ index, arrival, departure: Math.max(arrival, departure) })
  })
  return anchors
}

/** The most anchors that agree on running forwards, so that one wrong time spoils no others. */
const longestForwardRun = (anchors: Anchor[]): Anchor[] => {
  type Run = { first: Anchor; rest?: Run }
  const bestOfLength: Run[] = []
  for (const first of anchors.toReversed()) {
    const longest = bestOfLength.findLastIndex((run) => run.first.arrival >= first.arrival)
    bestOfLength[longest + 1] = { first, rest: bestOfLength[longest] }
  }
  const kept: Anchor[] = []
  for (let run = bestOfLength.at(-1); run; run = run.rest) kept.push(run.first)
  return kept
}

const estimate = (metres: readonly number[], index: number, from?: Anchor, to?: Anchor): number => {
  const between = (a: number, b: number): number => (metres[b] ?? 0) - (metres[a] ?? 0)
  if (!from) return to ? to.arrival - between(index, to.index) / METRES_PER_SECOND : NaN
  if (!to) return from.departure + between(from.index, index) / METRES_PER_SECOND
  const share = between(from.index, index) / (between(from.index, to.index) || 1)
  return from.departure + (to.arrival - from.departure) * share
}

/**
 * A trip's times, complete and running forwards. Blank and contradictory ones are estimated from
 * `metres`, each call's distance along the line. Undefined when too little can be trusted.
 */
export const repairTimes = (
  calls: readonly Written[],
  metres: readonly number[],
): { start: number; timing: Timing; repairs: Set<string> } | undefined => {
  const repairs = new Set<string>()
  const written = anchorsIn(calls, repairs)
  const anchors = longestForwardRun(written)
  if (anchors.length === 0 || (anchors.length === 1 && written.length > 1)) return undefined
  if (written.length < calls.length) repairs.add("trips with blank or unreadable times")
  if (anchors.length < written.length) repairs.add("trips that run backwards in time")
  anchors.forEach((anchor, position) => {
    if (anchor.departure <= (anchors[position + 1]?.arrival ?? Infinity)) return
    repairs.add("trips that run backwards in time")
    anchor.departure = anchor.arrival
  })

  let next = 0
  const complete = calls.map((_call, index): Anchor => {
    const anchor = anchors[next]
    if (anchor?.index === index) {
      next += 1
      return anchor
    }
    const time = Math.round(estimate(metres, index, anchors[next - 1], anchor))
    return { index, arrival: time, departure: time }
  })

  const start = complete[0]?.departure ?? 0
  const timing = {
    arrivals: complete.map(({ arrival }) => Math.max(0, arrival - start)),
    departures: complete.map(({ departure }) => departure - start),
  }
  return { start, timing, repairs }
}
