import { useEffect, useState } from "react"

const PAUSE_IN_TYPING = 300

/** The text as it stood when typing last paused, so that a search is not sent for every letter. */
export const useSettledText = (text: string): string => {
  const [settled, setSettled] = useState(text)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_IN_TYPING)
    return () => clearTimeout(timer)
  }, [text])
  return settled
}
