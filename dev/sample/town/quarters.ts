import { areaOf, leastBy, pairs, type Spot } from "./plane.ts"

const TURN = 2 * Math.PI

const angleOf = (from: Spot, to: Spot): number => Math.atan2(to[1] - from[1], to[0] - from[0])

/** The pieces of land that the roads enclose, found by walking each road and always turning left. */
export const quartersBetween = (roads: Spot[][]): Spot[][] => {
  const steps = roads.flatMap((road) => [...pairs(road), ...pairs(road.toReversed())])
  const exits = new Map<string, Spot[]>()
  for (const [from, to] of steps) exits.set(String(from), [...(exits.get(String(from)) ?? []), to])

  const leftmostExit = (from: Spot, at: Spot): Spot =>
    leastBy(
      exits.get(String(at)) ?? [],
      (exit) => (angleOf(at, from) - angleOf(at, exit) + TURN) % TURN || TURN,
    )

  const walked = new Set<string>()
  const walk = ([from, to]: [Spot, Spot]): Spot[] => {
    const ring: Spot[] = []
    while (!walked.has(String([from, to]))) {
      walked.add(String([from, to]))
      ring.push(from)
      ;[from, to] = [to, leftmostExit(from, to)]
    }
    return ring
  }

  // The walk round the outside of the town runs clockwise, so its area is negative.
  return steps.map(walk).filter((ring) => areaOf(ring) > 1)
}
