import { shiftDay } from "@meydan/contracts"
import { EVENTS, NEWS } from "../../../dev/sample/feed-texts.ts"
import { transit } from "../../../dev/sample/transit.ts"

export const TODAY = "2026-03-17"

/** Adds the sample timetable, news and events, and one pharmacy on duty on `TODAY`. */
export const seedTownData = async (server) => {
  await transit.seed(server.deps)
  const staff = await server.user({ role: "staff" })
  for (const newsItem of NEWS) await staff.post("/news", newsItem)
  for (const { inDays, from, to, ...event } of EVENTS) {
    const day = shiftDay(TODAY, inDays)
    const period = { startsAt: `${day}T${from}:00+03:00`, endsAt: `${day}T${to}:00+03:00` }
    await staff.post("/events", { ...event, ...period })
  }
  const { body: pharmacy } = await staff.post("/staff/pharmacies", {
    name: "Lale Eczanesi",
    phone: "0286 217 00 01",
    address: "Çarşı Caddesi 5",
  })
  await staff.post("/staff/pharmacy-duties", { day: TODAY, pharmacyIds: [pharmacy.id] })
}

/**
 * Flattens `{ language: { expectedText: [question, ...] } }` to one case per question.
 * The question sets are model-written and model-labelled.
 */
export const listCases = (questionSet) =>
  Object.entries(questionSet).flatMap(([language, groups]) =>
    Object.entries(groups).flatMap(([expected, questions]) =>
      questions.map((question) => ({ language, question, expected })),
    ),
  )
