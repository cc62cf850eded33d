import { BUS_REFRESH_INTERVAL } from "@meydan/contracts"
import { useState } from "react"

/** Milliseconds for buses to slide in. After a break in polling they jump, or they would cut across town. */
export const useGlide = (answeredAt = 0): number => {
  const [last, setLast] = useState({ answeredAt, steady: false })
  if (answeredAt !== last.answeredAt) {
    setLast({ answeredAt, steady: answeredAt - last.answeredAt < 3 * BUS_REFRESH_INTERVAL })
  }
  return last.steady ? BUS_REFRESH_INTERVAL : 0
}
