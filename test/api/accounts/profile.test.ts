import { expect, it } from "vitest"
import { suiteServer } from "../../support/suite.ts"

const server = suiteServer()

it("changes only what a user may change", async () => {
  const user = await server.user()
  const change = { displayName: "  Ayşe Işık ", language: "en", role: "staff", points: 900 }
  expect((await user.patch("/me", change)).body).toMatchObject({
    displayName: "Ayşe Işık",
    language: "en",
    role: "resident",
    points: 0,
  })
  expect((await user.patch("/me", {})).status).toBe(200)
})

it("names a wrong field in the caller's language", async () => {
  const user = await server.user()
  const reply = await user.patch("/me", { displayName: " " }, { "Accept-Language": "tr" })
  expect(reply.status).toBe(400)
  expect(reply.body.error.details.fields).toEqual({ displayName: "Bu alan boş bırakılamaz." })
})

it("records consent with a blood group, and erases both on withdrawal", async () => {
  const user = await server.user()
  expect((await user.patch("/me", { bloodGroup: "o Rh(-)" })).body).toMatchObject({
    bloodGroup: "0-",
    bloodConsentAt: server.clock.now().toISOString(),
    bloodAlerts: false,
  })
  await user.patch("/me", { bloodAlerts: true })
  expect((await user.patch("/me", { bloodGroup: null })).body).toMatchObject({
    bloodGroup: null,
    bloodConsentAt: null,
    bloodAlerts: false,
  })
})

it("keeps a user's ten newest devices", async () => {
  const user = await server.user()
  for (let phone = 10; phone < 22; phone += 1) {
    server.clock.advance(1)
    await user.patch("/me", { pushToken: `phone-${phone}` })
  }
  const [kept] = await server.query("select count(*)::int, min(token) from devices")
  expect(kept).toEqual({ count: 10, min: "phone-12" })
})
