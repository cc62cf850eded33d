import { useMemo } from "react"
import { createFormat, type Format } from "utils/format"
import { useLanguage } from "./useLanguage"
import { useTown } from "./useTown"

/** Words for times, distances and numbers, in the user's language and by the town's clock. */
export const useFormat = (): Format => {
  const language = useLanguage()
  const { time } = useTown()
  return useMemo(() => createFormat(language, time), [language, time])
}
