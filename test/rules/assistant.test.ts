import fc from "fast-check"
import MarkdownIt from "markdown-it"
import { describe, expect, test } from "vitest"
import { detectAdviceRequest } from "../../server/src/features/assistant/advice/detect.ts"
import { parseDayRange } from "../../server/src/features/assistant/retrieval/day-range.ts"
import { truncateText } from "../../server/src/features/assistant/text/format.ts"
import { detectLanguage } from "../../server/src/features/assistant/text/language.ts"
import {
  escapeMarkdown,
  extractAppLinks,
} from "../../server/src/features/assistant/text/markdown.ts"
import { normalizeText } from "../../server/src/features/assistant/text/phrases.ts"
import { listIndexStems, listQueryStems } from "../../server/src/features/assistant/text/stems.ts"

test.each([
  ["İSKELE'den Troya’ya?", "iskele troya"],
  ["IŞIKLAR, ışıklar", "isiklar isiklar"],
  ["şu kale", "bu kale"],
  ["I can't", "i cant"],
])('normalizeText("%s") is "%s"', (text, expected) => {
  expect(normalizeText(text)).toBe(expected)
})

test.each([
  ["kale", "Kalesi", true],
  ["kalesine", "Kale", true],
  ["müzelerdeki", "Müzesi", true],
  ["durağına", "durak", true],
  ["şehitliğe", "Şehitlikler", true],
  ["sular", "su", true],
  ["ferries", "ferry", true],
  ["kale", "kalem", false],
  ["kale", "kalın", false],
  ["hava", "Havalimanı", false],
])('query word "%s" matches indexed word "%s": %s', (queryWord, indexedWord, expected) => {
  const indexStems = listIndexStems(normalizeText(indexedWord))
  const actual = listQueryStems(normalizeText(queryWord)).some((stem) => indexStems.includes(stem))
  expect(actual).toBe(expected)
})

test.each([
  ["Where is Çimenlik Kalesi?", "en"],
  ["cimenlik kalesi nerde", "tr"],
  ["Çimenlik", undefined],
])('detectLanguage("%s") is %s', (text, expected) => {
  expect(detectLanguage(text)).toBe(expected)
})

describe("detectAdviceRequest", () => {
  test.each([
    "Müze kaçta açıyor?",
    "Kanuni Sultan Süleyman kaleye ne ekletti?",
    "Hukuk Fakültesi durağı",
    "Arkadaşımı nasıl davet ederim?",
    "Troya hakkında bilgi verir misin?",
    "Müze kaç senedir açık?",
    "Did Troy really burn?",
    "Müze hangi sergilere ev sahipliği yapıyor?",
    "Is there fine dining in town?",
    "Will the ferry run tomorrow?",
    "Where can I get a cold beer?",
  ])('does not refuse the look-alike "%s"', (question) => {
    expect(detectAdviceRequest(question)).toBeUndefined()
  })
})

test.each([
  ["yarin", "2026-03-17", "2026-03-18", "2026-03-18"],
  ["friday", "2026-03-17", "2026-03-20", "2026-03-20"],
  ["hafta sonu", "2026-03-17", "2026-03-21", "2026-03-22"],
  ["hafta sonu", "2026-03-22", "2026-03-22", "2026-03-22"],
  ["next week", "2026-03-17", "2026-03-23", "2026-03-29"],
])('"%s" on %s is %s to %s', (text, today, firstDay, lastDay) => {
  expect(parseDayRange(text, today)).toEqual({ firstDay, lastDay })
})

describe("Markdown", () => {
  test("escaped text renders as the same plain text", () => {
    const parser = new MarkdownIt()
    const unit = fc.constantFrom(..."\\`*_[]()<>#+-=.!|~&;: a1", "&amp;", "1.", "http://a.b")
    const texts = fc.string({ unit, minLength: 1 }).filter((text) => text.trim() !== "")
    fc.assert(
      fc.property(texts, (text) => {
        const expected = parser.utils.escapeHtml(text.replace(/ +/g, " ").trim())
        expect(parser.render(escapeMarkdown(text))).toBe(`<p>${expected}</p>\n`)
      }),
      { numRuns: 2000 },
    )
  })

  test("extractAppLinks ignores links in escaped text", () => {
    const markdown = `${escapeMarkdown("[a](meydan://blood)")} [b](meydan://guide)`
    expect(extractAppLinks(markdown)).toEqual(["[b](meydan://guide)"])
  })
})

test.each([
  ["one two three", 10, "one two…"],
  ["😀😀😀😀", 3, "😀😀…"],
  ["one\ntwo", 10, "one two"],
])("truncateText(%j, %i) is %j", (text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected)
})
