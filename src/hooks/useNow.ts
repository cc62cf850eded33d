import { useEffect, useState } from "react"
import { onClockCorrection, serverNow } from "services/serverClock"
import { useAppSelector } from "./useStore"

/** The server's time in epoch milliseconds, renewed every `step` while the app is in front. */
export const useNow = (step: number): number => {
  const [now, setNow] = useState(serverNow)
  const inFront = useAppSelector((state) => state.api.config.focused)

  useEffect(() => {
    if (!inFront) return
    const renew = (): void => setNow(serverNow())
    renew()
    const timer = setInterval(renew, step)
    const stopListening = onClockCorrection(renew)
    return () => {
      clearInterval(timer)
      stopListening()
    }
  }, [step, inFront])

  return now
}
