/** Sums of actual and expected travel time, decaying exponentially over `windowSeconds` of driving. */
type Slowdown = { readonly windowSeconds: number; actualSeconds: number; expectedSeconds: number }

/** One vehicle's slowdown over three windows, and the one shared by the whole fleet. */
export type Slowdowns = Record<"shortTerm" | "mediumTerm" | "longTerm" | "fleet", Slowdown>

const createSlowdown = (windowSeconds: number): Slowdown => ({
  windowSeconds,
  actualSeconds: 0,
  expectedSeconds: 0,
})

export const createFleetSlowdown = (): Slowdown => createSlowdown(20_000)

export const createSlowdowns = (fleet: Slowdown): Slowdowns => ({
  shortTerm: createSlowdown(40),
  mediumTerm: createSlowdown(400),
  longTerm: createSlowdown(4000),
  fleet,
})

export const addSlowdownSample = (
  slowdown: Slowdown,
  actualSeconds: number,
  expectedSeconds: number,
): void => {
  const decay = Math.exp(-actualSeconds / slowdown.windowSeconds)
  slowdown.actualSeconds = slowdown.actualSeconds * decay + actualSeconds
  slowdown.expectedSeconds = slowdown.expectedSeconds * decay + expectedSeconds
}

/** The relative excess of actual over expected time, shrunk towards 0 while samples are few. */
export const getSlowdownRatio = ({
  windowSeconds,
  actualSeconds,
  expectedSeconds,
}: Slowdown): number =>
  (actualSeconds - expectedSeconds) / ((actualSeconds + expectedSeconds) / 2 + windowSeconds / 4)
