import { MINUTE } from "@meydan/contracts"
import { expect, it } from "vitest"
import { openSession } from "../../../server/src/features/auth/index.ts"
import { httpClient, inParallel } from "../../support/http.ts"
import { suiteServer } from "../../support/suite.ts"

const server = suiteServer()

const signIn = async () => openSession(server.deps, server.deps.db, (await server.user()).id)
const refresh = ({ refreshToken }) => server.guest().post("/auth/refresh", { refreshToken })
const holding = ({ accessToken }) =>
  httpClient(server.url, () => ({ Authorization: `Bearer ${accessToken}` }))

it("expires an access token after 15 minutes, and rotates the refresh token", async () => {
  const tokens = await signIn()
  expect((await holding(tokens).get("/me")).status).toBe(200)
  server.clock.advance(15 * MINUTE)
  expect((await holding(tokens).get("/me")).status).toBe(401)

  const renewed = (await refresh(tokens)).body
  expect(renewed.refreshToken).not.toBe(tokens.refreshToken)
  expect((await holding(renewed).get("/me")).status).toBe(200)
  const stored = JSON.stringify(await server.query("select * from sessions"))
  expect(stored).not.toContain(tokens.refreshToken)
  expect(stored).not.toContain(renewed.refreshToken)
})

it("repeats a refresh whose reply was lost", async () => {
  const tokens = await signIn()
  const replies = await inParallel(5, () => refresh(tokens))
  server.clock.advance(MINUTE)
  replies.push(await refresh(tokens))
  expect(new Set(replies.map(({ body }) => body.refreshToken)).size).toBe(1)
  expect((await refresh(replies[0].body)).status).toBe(200)
})

it("ends the sign-in when a spent token turns up much later", async () => {
  const tokens = await signIn()
  const renewed = (await refresh(tokens)).body
  server.clock.advance(10 * MINUTE)
  expect((await refresh(tokens)).status).toBe(401)
  expect((await refresh(renewed)).status).toBe(401)
})

it("signs out at once, and forgets that phone's push token", async () => {
  const tokens = await signIn()
  await holding(tokens).patch("/me", { pushToken: "leaving", pushPlatform: "ios" })
  expect(await server.query("select platform from devices")).toEqual([{ platform: "ios" }])
  await server.guest().post("/auth/sign-out", tokens)
  expect((await holding(tokens).get("/me")).status).toBe(401)
  expect((await refresh(tokens)).status).toBe(401)
  expect(await server.query("select from devices")).toEqual([])
})

it("refuses a token with another signature", async () => {
  const [one, two] = (await inParallel(2, signIn)).map(({ accessToken }) => accessToken.split("."))
  const accessToken = [one[0], one[1], two[2]].join(".")
  expect((await holding({ accessToken }).get("/me")).status).toBe(401)
})
