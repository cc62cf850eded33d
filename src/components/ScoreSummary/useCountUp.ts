import { useEffect, useState } from "react"
import { useReducedMotion } from "react-native-reanimated"

const DURATION_MS = 900

/** Animates from 0 to `target` with a cubic ease-out. Returns `target` at once with reduced motion. */
export const useCountUp = (target: number): number => {
  const reducedMotion = useReducedMotion()
  const [progress, setProgress] = useState(reducedMotion ? 1 : 0)

  useEffect(() => {
    if (reducedMotion) return
    let startTime: number | undefined
    let frameId = requestAnimationFrame(function updateProgress(now) {
      startTime ??= now
      setProgress(Math.min(1, (now - startTime) / DURATION_MS))
      if (now - startTime < DURATION_MS) frameId = requestAnimationFrame(updateProgress)
    })
    return () => cancelAnimationFrame(frameId)
  }, [reducedMotion])

  return target * (1 - (1 - progress) ** 3)
}
