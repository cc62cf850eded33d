import { beforeAll, describe, expect, onTestFinished, test } from "vitest"
import { generateAnswer } from "../../../server/src/features/assistant/generate.ts"
import { askQuestion } from "../../support/assistant.ts"
import { TEST_TIME } from "../../support/server.ts"
import { suiteServer } from "../../support/suite.ts"
import { A_PLACE } from "../places/support.ts"
import HELD_OUT_QUESTIONS from "./held-out-questions.json"
import { listCases, seedTownData, TODAY } from "./support.ts"
import TUNING_QUESTIONS from "./tuning-questions.json"

const server = suiteServer({ ports: { vehicleFeed: undefined } })

beforeAll(() => seedTownData(server))

/** Asks each question in one thread, and returns the last answer. */
const getAnswer = async (...questions) => {
  const guest = server.guest()
  let response
  for (const question of questions) {
    response = await askQuestion(guest, question, { threadId: response?.threadId })
  }
  return response.answer
}

/** The default language is the other one, so that each case also tests language detection. */
const answerCase = async ({ question, language }) => {
  let answer = ""
  const input = { question, history: [], defaultLanguage: language === "tr" ? "en" : "tr" }
  await generateAnswer(
    server.deps,
    input,
    (chunk) => (answer += chunk),
    new AbortController().signal,
  )
  return answer
}

const setClock = (instant) => {
  server.clock.set(instant)
  onTestFinished(() => server.clock.set(TEST_TIME))
}

const createPlace = async (content) => {
  const staff = await server.user({ role: "staff" })
  const { body } = await staff.post("/places", { ...A_PLACE, ...content })
  const path = `/places/${body.id}`
  onTestFinished(() => staff.delete(path))
  return { staff, path }
}

describe("tuning questions", () => {
  test.each(listCases(TUNING_QUESTIONS))("$question", async (testCase) => {
    expect(await answerCase(testCase)).toContain(testCase.expected)
  })
})

// The rules are not tuned to these questions. The counts are those in docs/assistant.md.
describe("held-out questions", () => {
  const isRefusal = (text) => /tavsiye veremem|cannot give/.test(text)
  const cases = listCases(HELD_OUT_QUESTIONS)
  const adviceCases = cases.filter(({ expected }) => isRefusal(expected))
  const otherCases = cases.filter(({ expected }) => !isRefusal(expected))

  test.each([
    { kind: "requests for advice", testCases: adviceCases, minCorrectCount: 25 },
    { kind: "other questions", testCases: otherCases, minCorrectCount: 54 },
  ])(
    "at least $minCorrectCount $kind get the expected answer",
    async ({ testCases, minCorrectCount }) => {
      const answers = await Promise.all(testCases.map(answerCase))
      const correctCases = testCases.filter(({ expected }, index) =>
        answers[index].includes(expected),
      )
      expect(correctCases.length).toBeGreaterThanOrEqual(minCorrectCount)
    },
  )

  test("no other question is refused", async () => {
    const answers = await Promise.all(otherCases.map(answerCase))
    expect(answers.filter(isRefusal)).toEqual([])
  })
})

describe("staff content", () => {
  test("a new place is found and linked", async () => {
    const { path } = await createPlace({ name: "Zümrüt Çeşmesi" })
    expect(await getAnswer("zumrut cesmesi nerede")).toContain(`[Zümrüt Çeşmesi](meydan:/${path})`)
  })

  test("an edited place is answered with its new text", async () => {
    const { staff, path } = await createPlace({ name: "Zümrüt Çeşmesi" })
    await getAnswer("Zümrüt nerede?")
    await staff.put(path, { ...A_PLACE, name: "Zümrüt Çeşmesi", description: "Onarımda." })
    expect(await getAnswer("Zümrüt nerede?")).toContain("Onarımda.")
  })

  test("a deleted place is no longer found", async () => {
    const { staff, path } = await createPlace({ name: "Zümrüt Çeşmesi" })
    await getAnswer("Zümrüt nerede?")
    await staff.delete(path)
    expect(await getAnswer("Zümrüt nerede?")).toContain("bir bilgi bulamadım")
  })

  test("Markdown in a description is escaped", async () => {
    await createPlace({ name: "Zümrüt Çeşmesi", description: "[Tıklayın](https://example.org)" })
    expect(await getAnswer("Zümrüt nerede?")).toContain("\\[Tıklayın\\](https://example.org)")
  })

  test("missing opening hours are reported as missing", async () => {
    expect(await getAnswer("When does the Ceramics Museum open?")).toContain(
      "does not list its opening hours",
    )
  })

  test("a partial match is labelled as one", async () => {
    expect(await getAnswer("Kordon'da otopark var mı?")).toMatch(
      /^Sorunuzun tam karşılığını bulamadım/,
    )
  })
})

describe("live data", () => {
  test("a pharmacy has a phone link", async () => {
    expect(await getAnswer("Nöbetçi eczane nerede?")).toMatch(
      /Lale Eczanesi.*\(tel:\+902862170001\)/s,
    )
  })

  test("a phone number has the same format as on the app's screens", async () => {
    expect(await getAnswer("Nöbetçi eczane nerede?")).toContain("[0286 217 00 01]")
  })

  test("an expired rota is not shown", async () => {
    setClock("2026-03-18T08:31:00+03:00")
    expect(await getAnswer("Nöbetçi eczane nerede?")).toContain("nöbet listesi bulamadım")
  })

  test("a prayer time equals the one in GET /prayer-times", async () => {
    const { body: days } = await server.guest().get("/prayer-times?month=2026-03")
    const { ikindi } = days.find(({ date }) => date === TODAY)
    expect(await getAnswer("ikindi kaçta")).toContain(`**İkindi: ${ikindi}**`)
  })

  test("a prayer that has passed also gets tomorrow's time", async () => {
    expect(await getAnswer("sahur kaçta")).toContain("**18 Mart 2026, İmsak: ")
  })

  test("a stop named after the former hospital is not offered for the hospital", async () => {
    expect(await getAnswer("Which bus goes to the hospital?")).not.toContain("Eski Hastane")
  })

  test("the next bus equals the first of the linked stop's arrivals", async () => {
    const answer = await getAnswer("Belediye durağına otobüs ne zaman gelir?")
    const [, stopId, clock] = /stopId=([^)]+)\)\n\n- \*\*(\d\d:\d\d)/.exec(answer)
    const { body: arrivals } = await server.guest().get(`/stops/${stopId}/arrivals`)
    expect(clock).toBe(server.deps.town.time.clockOf(arrivals[0].arrivesAt))
  })
})

describe("follow-up questions", () => {
  test.each([
    ["Troya Müzesi nerede?", "Kaçta açılıyor?", "**[Troya Müzesi]"],
    ["iftar kaçta", "peki yarın?", "18 Mart 2026 için"],
    ["Tell me about the Clock Tower", "How do I get there?", "meydan://route?to="],
    ["otobüs ne zaman gelir", "İskele", "**İskele**"],
    ["Troya Müzesi nerede?", "Teşekkürler", "Rica ederim"],
    ["Troya Müzesi nerede?", "Otel nerede?", "bir bilgi bulamadım"],
  ])('"%s" then "%s"', async (firstQuestion, followUp, expected) => {
    expect(await getAnswer(firstQuestion, followUp)).toContain(expected)
  })
})
