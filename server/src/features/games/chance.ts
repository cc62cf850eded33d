import { randomInt } from "node:crypto"
import { DAY, type Day } from "@meydan/contracts"

/** A whole number from 0 up to, but not including, `below`. */
export type Chance = (below: number) => number

/** A hash that only this town's servers can compute, in base64url. */
type Secret = (value: string) => string

/** What a game is dealt from. Everyone gets the same daily round, and a practice of their own. */
export type Deal = { secret: Secret; today: Day; practice: boolean }

export const chanceFor = ({ secret, today, practice }: Deal): Chance => {
  if (practice) return (below) => randomInt(below)
  let draws = 0
  return (below) => Buffer.from(secret(`${today}:${draws++}`), "base64url").readUInt32BE() % below
}

export const shuffled = <Item>(items: readonly Item[], chance: Chance): Item[] => {
  const left = [...items]
  return items.flatMap(() => left.splice(chance(left.length), 1))
}

/**
 * Draws `count` of the items. Daily rounds go through a secretly ordered deck, so answers do not
 * repeat until it is ordered afresh. That happens halfway through, and each day's practice sees
 * only half of the other items, so today's cannot be found by ruling out the rest either.
 */
export const drawItems = <Item>(
  deal: Deal,
  items: readonly Item[],
  keyOf: (item: Item) => string,
  count: number,
): Item[] => {
  const ordered = (list: readonly Item[], occasion: string): Item[] =>
    list
      .map((item) => ({ item, rank: deal.secret(`${occasion}:${keyOf(item)}`) }))
      .sort((a, b) => (a.rank < b.rank ? -1 : 1))
      .map(({ item }) => item)

  const dayNumber = Date.parse(deal.today) / DAY
  const deckDays = Math.max(1, Math.floor(items.length / 2 / count))
  const deck = ordered(items, `deck ${Math.floor(dayNumber / deckDays)}`)
  const todays = deck.splice((dayNumber % deckDays) * count, count)
  if (!deal.practice) return todays

  const others = ordered(deck, `practice ${deal.today}`).slice(0, Math.ceil(deck.length / 2))
  return shuffled(others, chanceFor(deal)).slice(0, count)
}
