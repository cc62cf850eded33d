import type { Language } from "./language.ts"

const UNITS = {
  tr: { day: "gün", hour: "sa", minute: "dk" },
  en: { day: "d", hour: "h", minute: "min" },
}

/** A wait or a length of time in its two largest units, rounded up to a minute: "3 sa 20 dk". */
export const durationText = (seconds: number, language: Language): string => {
  const units = UNITS[language]
  const minutes = Math.max(1, Math.ceil(seconds / 60))
  const hours = Math.floor(minutes / 60)
  const parts: [number, string][] =
    hours >= 24
      ? [
          [Math.floor(hours / 24), units.day],
          [hours % 24, units.hour],
        ]
      : [
          [hours, units.hour],
          [minutes % 60, units.minute],
        ]
  return parts
    .filter(([amount]) => amount > 0)
    .map(([amount, unit]) => `${amount} ${unit}`)
    .join(" ")
}
