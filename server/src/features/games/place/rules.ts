import {
  GAMES,
  metresBetween,
  MOST_STAGES,
  MOST_STARS,
  type PlaceBoard,
  type PlaceMove,
  type Point,
  type StageOutcome,
} from "@meydan/contracts"
import { AppError } from "../../../core/errors.ts"
import type { HiddenPlace, PlacePlay } from "../../../db/schema/games.ts"

/** The first that the guide can fill. Each divides the top score into whole points a star. */
const STAGE_COUNTS = [MOST_STAGES, 2, 1]
/** One share is today's, one is for practice, and one keeps practice from giving today's away. */
const PLACES_A_STAGE = 3

const TOWN_METRES = 3500
const BULLSEYE_METRES = 120
/** Nobody knows a village an hour away to the street, so its bullseye grows with its distance. */
const BULLSEYE_SHARE = 0.03
/** A pin earns a star for each ring that it is inside. They are measured in bullseyes. */
const RINGS = [1, 2.5, 5, 10, 20]

/** 0 when the guide is too small for the game. */
export const stageCountFor = (places: number): number =>
  STAGE_COUNTS.find((stages) => places >= stages * PLACES_A_STAGE) ?? 0

const outcomeOf = (place: HiddenPlace, pin: Point | undefined): StageOutcome | null => {
  if (!pin) return null
  const { id, name, nameEn, lat, lng } = place
  const metres = Math.round(metresBetween(pin, place))
  const bullseye = Math.max(BULLSEYE_METRES, place.metresFromCentre * BULLSEYE_SHARE)
  const stars = RINGS.filter((ring) => metres <= ring * bullseye).length
  return { place: { id, name, nameEn, lat, lng }, pin, metres, stars }
}

/** The places that have been pinned, and the next one. */
export const placesShown = ({ places, pins }: PlacePlay): HiddenPlace[] =>
  places.slice(0, pins.length + 1)

export const playPin = (play: PlacePlay, { stage, pin }: PlaceMove): PlacePlay => {
  if (stage > play.pins.length) throw new AppError("move_not_allowed")
  return stage < play.pins.length ? play : { ...play, pins: [...play.pins, pin] }
}

export const placeScore = ({ places, pins }: PlacePlay): number | null => {
  if (pins.length < places.length) return null
  const stars = places.reduce((sum, place, at) => sum + (outcomeOf(place, pins[at])?.stars ?? 0), 0)
  return (stars * GAMES.place.topScore) / (places.length * MOST_STARS)
}

export const placeBoard = (play: PlacePlay): PlaceBoard => ({
  game: "place",
  stageCount: play.places.length,
  stages: placesShown(play).map((place, stage) => ({
    category: place.category,
    outOfTown: place.metresFromCentre > TOWN_METRES,
    outcome: outcomeOf(place, play.pins[stage]),
  })),
})
