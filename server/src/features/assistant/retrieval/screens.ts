import type { Language, Wording } from "@meydan/contracts"
import { z } from "zod"
import { formatAppLink } from "../text/markdown.ts"

/** Link paths of the screens that take no parameters. */
export const screenSchema = z.enum([
  "guide",
  "feed",
  "buses",
  "route",
  "pharmacies",
  "prayer-times",
  "requests",
  "blood",
  "rewards",
])
type Screen = z.infer<typeof screenSchema>

const LABELS: Record<Screen, Wording> = {
  guide: { tr: "Kent rehberi", en: "Town guide" },
  feed: { tr: "Haberler ve etkinlikler", en: "News and events" },
  buses: { tr: "Otobüs haritası", en: "Bus map" },
  route: { tr: "Yol tarifi", en: "Route planner" },
  pharmacies: { tr: "Nöbetçi eczaneler", en: "Pharmacies on duty" },
  "prayer-times": { tr: "Namaz vakitleri", en: "Prayer times" },
  requests: { tr: "Taleplerim", en: "My requests" },
  blood: { tr: "Kan bağışı", en: "Blood donation" },
  rewards: { tr: "Ödüller", en: "Rewards" },
}

export const formatScreenLink = (screen: Screen, language: Language): string =>
  formatAppLink(LABELS[screen][language], screen)
