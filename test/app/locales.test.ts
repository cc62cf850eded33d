import { readdirSync, readFileSync } from "node:fs"
import { expect, it } from "vitest"

const entriesIn = (language) => {
  const dir = `src/locales/${language}`
  return readdirSync(dir)
    .filter((file) => file.endsWith(".json"))
    .flatMap((file) => Object.entries(JSON.parse(readFileSync(`${dir}/${file}`, "utf8"))))
}

/** Each text's placeholders by its key. A singular form may leave out its count. */
const placeholders = (language) =>
  Object.fromEntries(
    entriesIn(language)
      .filter(([key]) => !/_(one|zero)$/.test(key))
      .map(([key, text]) => [
        key.replace(/_other$/, ""),
        [...new Set(text.match(/{{\w+}}/g))].sort(),
      ]),
  )

it("has every text in both languages, with the same placeholders", () => {
  expect(placeholders("en")).toEqual(placeholders("tr"))
})

it.each(["tr", "en"])("defines no key twice in %s", (language) => {
  const keys = entriesIn(language).map(([key]) => key)
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([])
})
