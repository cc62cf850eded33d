import { randomUUID } from "node:crypto"
import { json } from "node:stream/consumers"
import { afterEach, beforeEach, expect, it, vi } from "vitest"
import { serveLocally } from "../../dev/local-http.ts"
import { createClient } from "../../src/services/client"
import { serverNow } from "../../src/services/serverClock"
import { inParallel } from "../support/http.ts"

vi.mock("expo-crypto", () => ({ randomUUID }))

let api, calls, authReply, stored, expired

const startClient = () => {
  const storage = { get: (key) => stored[key], set: (key, value) => (stored[key] = value) }
  return createClient({ apiUrl: api.url, storage }, expired)
}

const signedInClient = () => {
  const client = startClient()
  client.signIn({ accessToken: "stale", refreshToken: "first" })
  return client
}

beforeEach(async () => {
  ;[calls, stored, authReply, expired] = [[], {}, "grant", vi.fn()]
  api = await serveLocally(async (request, response) => {
    response.setHeader("Date", "Tue, 17 Mar 2026 07:00:00 GMT")
    if (!request.url.startsWith("/auth")) {
      return response.writeHead(request.headers.authorization === "Bearer fresh" ? 200 : 401).end()
    }
    calls.push(`${request.url} ${(await json(request)).refreshToken}`)
    if (authReply === "lose") return response.destroy()
    response.writeHead(authReply === "grant" ? 200 : 401, { "Content-Type": "application/json" })
    response.end(JSON.stringify({ accessToken: "fresh", refreshToken: "second" }))
  })
})
afterEach(() => api.stop())

it("refreshes once for five calls that meet a 401 together", async () => {
  const client = signedInClient()
  const replies = await inParallel(5, () => client.send({ url: "/me" }))
  expect(replies.map(({ status }) => status)).toEqual(Array(5).fill(200))
  expect(calls).toEqual(["/auth/refresh first"])
})

it("stays signed in when a refresh's reply is lost", async () => {
  const client = signedInClient()
  authReply = "lose"
  await expect(client.send({ url: "/me" })).rejects.toThrow()
  authReply = "grant"
  expect((await client.send({ url: "/me" })).status).toBe(200)
  expect(expired).not.toHaveBeenCalled()
})

it("ends the sign-in once when the refresh is refused", async () => {
  const client = signedInClient()
  authReply = "refuse"
  await inParallel(3, () => expect(client.send({ url: "/me" })).rejects.toThrow("401"))
  expect(expired).toHaveBeenCalledOnce()
  expect(client.holdsTokens()).toBe(false)
})

it("tells the server of an offline sign-out after a restart", async () => {
  authReply = "lose"
  signedInClient().signOut()
  await expect.poll(() => calls, { timeout: 5000 }).toHaveLength(1)
  authReply = "grant"
  await startClient().reportSignOuts()
  expect(calls).toEqual(Array(2).fill("/auth/sign-out first"))
  expect(JSON.stringify(stored)).not.toContain("first")
})

it("keeps time by the server's clock", async () => {
  await signedInClient().send({ url: "/me" })
  expect(new Date(serverNow()).toISOString()).toMatch(/^2026-03-17T07:00/)
})

it("restores the server clock offset after an offline restart", async () => {
  await signedInClient().send({ url: "/me" })
  vi.resetModules()
  const restartedClient = await import("../../src/services/client")
  const restartedClock = await import("../../src/services/serverClock")

  restartedClient.createClient({ storage: new Map(Object.entries(stored)) }, expired)

  expect(new Date(restartedClock.serverNow()).toISOString()).toMatch(/^2026-03-17T07:00/)
})
