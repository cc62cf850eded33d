/** Seconds taken and seconds expected lately, with the older ones fading over `span` seconds. */
export type Pace = { readonly span: number; taken: number; expected: number }

export const freshPace = (span: number): Pace => ({ span, taken: 0, expected: 0 })

export const notePace = (pace: Pace, taken: number, expected: number): void => {
  const kept = Math.exp(-taken / pace.span)
  pace.taken = pace.taken * kept + taken
  pace.expected = pace.expected * kept + expected
}

/** Above 0 for a bus that is slower than usual, and near 0 while little has been seen of it. */
export const slowness = ({ span, taken, expected }: Pace): number =>
  (taken - expected) / ((taken + expected) / 2 + span / 4)
