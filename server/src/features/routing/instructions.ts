import type { Language, Turn } from "@meydan/contracts"
import type { StreetKind } from "./streets/model.ts"

type Instructions = {
  unnamedStreets: Record<Exclude<StreetKind, "ferry">, string>
  formatDeparture: (bearing: number, street: string) => string
  formatTurn: (turn: Turn, street: string) => string
  formatEstimate: (bearing: number) => string
  /** `name` may be empty. */
  formatFerry: (name: string) => string
  formatBoarding: (stop: string, line: string, headsign: string) => string
  formatAlighting: (stop: string) => string
  arrival: string
}

/** Clockwise from north. */
const COMPASS_POINTS: Record<Language, string[]> = {
  tr: ["kuzey", "kuzeydoğu", "doğu", "güneydoğu", "güney", "güneybatı", "batı", "kuzeybatı"],
  en: ["north", "north-east", "east", "south-east", "south", "south-west", "west", "north-west"],
}

const formatBearing = (bearing: number, language: Language): string =>
  COMPASS_POINTS[language][Math.round(bearing / 45) % 8] ?? ""

const TURNS: Record<Turn, Record<Language, string>> = {
  straight: { tr: "Düz devam edip", en: "Continue straight" },
  slight_left: { tr: "Hafif sola dönüp", en: "Bear left" },
  left: { tr: "Sola dönüp", en: "Turn left" },
  slight_right: { tr: "Hafif sağa dönüp", en: "Bear right" },
  right: { tr: "Sağa dönüp", en: "Turn right" },
  u_turn: { tr: "Geri dönüp", en: "Turn back" },
}

const capitaliseTurkish = (text: string): string =>
  text.charAt(0).toLocaleUpperCase("tr") + text.slice(1)

/** The Turkish sentences put no suffix on a name, whose form would depend on its pronunciation. */
export const INSTRUCTIONS: Record<Language, Instructions> = {
  tr: {
    unnamedStreets: { avenue: "cadde", street: "yol", path: "yaya yolu", steps: "merdivenler" },
    formatDeparture: (bearing, street) =>
      `${capitaliseTurkish(street)} boyunca ${formatBearing(bearing, "tr")} yönünde yürüyün`,
    formatTurn: (turn, street) => `${TURNS[turn].tr} ${street} boyunca ilerleyin`,
    formatEstimate: (bearing) =>
      `${capitaliseTurkish(formatBearing(bearing, "tr"))} yönünde yürüyün (kuş uçuşu tahmin)`,
    formatFerry: (name) => (name ? `${name} feribotuna binin` : "Feribota binin"),
    formatBoarding: (stop, line, headsign) =>
      `${stop} durağından ${headsign} yönüne giden ${line} otobüsüne binin`,
    formatAlighting: (stop) => `${stop} durağında inin`,
    arrival: "Varış noktasına ulaştınız",
  },
  en: {
    unnamedStreets: {
      avenue: "the main road",
      street: "the road",
      path: "the footpath",
      steps: "the steps",
    },
    formatDeparture: (bearing, street) => `Walk ${formatBearing(bearing, "en")} along ${street}`,
    formatTurn: (turn, street) => `${TURNS[turn].en} onto ${street}`,
    formatEstimate: (bearing) => `Walk ${formatBearing(bearing, "en")} (straight-line estimate)`,
    formatFerry: (name) => (name ? `Take the ${name} ferry` : "Take the ferry"),
    formatBoarding: (stop, line, headsign) => `At ${stop}, take bus ${line} towards ${headsign}`,
    formatAlighting: (stop) => `Get off at ${stop}`,
    arrival: "Arrive at your destination",
  },
}
