import type { Game, Language, LineTile, Place, Point } from "@meydan/contracts"
import { date, index, integer, jsonb, pgTable, text, unique } from "drizzle-orm/pg-core"
import { instant, primaryId } from "../columns.ts"
import { ownerId } from "./accounts.ts"

export type WordPlay = { game: "word"; language: Language; answer: string; guesses: string[] }

/** A copy, so that an edit to the guide cannot change a round under way. */
export type HiddenPlace = Pick<Place, "id" | "name" | "nameEn" | "category" | "lat" | "lng"> & {
  photoId: string
  /** Where the shown part lies in the photo, in per cent of the room there is. */
  framing: { left: number; top: number }
  metresFromCentre: number
}
export type PlacePlay = { game: "place"; places: HiddenPlace[]; pins: Point[] }

export type LinePlay = {
  game: "line"
  tiles: LineTile[]
  solution: number[]
  turns: number[]
  gaveUp: boolean
}

/** A round's puzzle, answer included, and the moves made in it. */
export type Play = PlacePlay | WordPlay | LinePlay

export const gameRounds = pgTable(
  "game_rounds",
  {
    id: primaryId(),
    userId: ownerId(),
    game: text().$type<Game>().notNull(),
    /** Null for the practice round, of which a user has one at a time in each game. */
    day: date(),
    play: jsonb().$type<Play>().notNull(),
    revision: integer().notNull().default(0),
    /** Null until the round is over. */
    score: integer(),
    pointsEarned: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("game_rounds_once_a_day").on(table.userId, table.day, table.game),
    index("game_rounds_by_time").on(table.createdAt),
  ],
)
export type RoundRow = typeof gameRounds.$inferSelect
