import { fold } from "@meydan/contracts"

const wordsOf = (text: string): string[] =>
  fold(text)
    .split(/[\s.,/()–-]+/)
    .filter(Boolean)

/**
 * Folds the names once, and gives a search that is quick enough to run at each key. Case, Turkish
 * letters and punctuation are ignored, so `c3` finds `Ç-3`. Names that begin with the query lead.
 */
export const searchOver = <Item>(
  items: readonly Item[],
  nameOf: (item: Item) => string,
): ((query: string) => Item[]) => {
  const entries = items.map((item) => ({ item, name: wordsOf(nameOf(item)).join("") }))
  return (query) => {
    const words = wordsOf(query)
    const found = entries.filter(({ name }) => words.every((word) => name.includes(word)))
    const leads = ({ name }: { name: string }): boolean => name.startsWith(words.join(""))
    return [...found.filter(leads), ...found.filter((entry) => !leads(entry))].map(
      ({ item }) => item,
    )
  }
}
