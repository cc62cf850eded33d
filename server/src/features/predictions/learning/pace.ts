/** Seconds taken and seconds expected, with the older ones fading over `span` seconds of driving. */
type Pace = { readonly span: number; taken: number; expected: number }

/** A bus's own pace over three spans, and the one that all the town's buses share. */
export type Paces = { now: Pace; lately: Pace; today: Pace; town: Pace }

const paceOver = (span: number): Pace => ({ span, taken: 0, expected: 0 })

export const freshTownPace = (): Pace => paceOver(20_000)

export const freshPaces = (town: Pace): Paces => ({
  now: paceOver(40),
  lately: paceOver(400),
  today: paceOver(4000),
  town,
})

export const notePace = (pace: Pace, taken: number, expected: number): void => {
  const kept = Math.exp(-taken / pace.span)
  pace.taken = pace.taken * kept + taken
  pace.expected = pace.expected * kept + expected
}

/** Above 0 for a bus that is slower than usual, and near 0 while little has been seen of it. */
export const slowness = ({ span, taken, expected }: Pace): number =>
  (taken - expected) / ((taken + expected) / 2 + span / 4)
