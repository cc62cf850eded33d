import { DAY, HOUR, MINUTE } from "@meydan/contracts"
import { describe, expect, it } from "vitest"
import { inParallel, statusCounts } from "../../support/http.ts"
import { suiteServer } from "../../support/suite.ts"

const signInAt = (server) => {
  const ask = (address, headers) => server.guest().post("/auth/code", { address }, headers)
  const verify = (address, code) => server.guest().post("/auth/verify", { address, code })
  const codeFor = async (address) => {
    expect((await ask(address)).status).toBe(204)
    return server.sent[0].text.match(/\d{6}/)[0]
  }
  return {
    ask,
    verify,
    codeFor,
    signIn: async (address) => verify(address, await codeFor(address)),
  }
}

const other = (code) => String((Number(code) + 1) % 1e6).padStart(6, "0")

describe("one-time codes", () => {
  const server = suiteServer()
  const { ask, verify, codeFor, signIn } = signInAt(server)

  it("creates a nameless resident, and uses a code once even in a race", async () => {
    const code = await codeFor("new@example.org")
    const replies = await inParallel(8, () => verify("new@example.org", code))
    expect(statusCounts(replies)).toEqual({ 200: 1, 400: 7 })
    expect(replies.find(({ status }) => status === 200).body.user).toMatchObject({
      role: "resident",
      displayName: "",
      email: "new@example.org",
      language: "en",
      points: 0,
      bloodAlerts: false,
    })
  })

  it.each([
    [["0532 123 45 67", "532-123-4567", "+90 (532) 123 45 67", "00905321234567", "905321234567"]],
    [["Irmak@Example.org", " irmak@example.org ", "İRMAK@EXAMPLE.ORG"]],
  ])("takes %j as one account", async (spellings) => {
    const ids = new Set()
    for (const address of spellings) ids.add((await signIn(address)).body.user.id)
    expect(ids.size).toBe(1)
  })

  it.each(["nobody", "a@b", "0286 217 10 79", "a@example.org\r\nBcc: b@example.org"])(
    "refuses %j",
    async (address) => expect((await ask(address)).body.error.code).toBe("invalid_address"),
  )

  it("stores neither the code nor the address", async () => {
    const code = await codeFor("secret@example.org")
    const rows = await server.query("select address_hash, code_hash from sign_in_codes")
    const keys = await server.query("select key from quotas")
    expect(JSON.stringify([rows, keys])).not.toMatch(new RegExp(`${code}|secret@`))
  })

  it("keeps a code for ten minutes, a resend notwithstanding", async () => {
    const first = await codeFor("slow@example.org")
    const late = await codeFor("late@example.org")
    server.clock.advance(10 * MINUTE - 1)
    await codeFor("slow@example.org")
    expect((await verify("slow@example.org", first)).status).toBe(200)
    server.clock.advance(1)
    expect((await verify("late@example.org", late)).body.error.code).toBe("wrong_code")
  })

  it.each([
    [4, 200],
    [5, 400],
  ])("after %i wrong tries answers the right code with %i", async (tries, status) => {
    const address = `tries${tries}@example.org`
    const first = await codeFor(address)
    await inParallel(2, () => verify(address, other(first)))
    const second = await codeFor(address)
    await inParallel(tries - 2, () => verify(address, other(second)))
    expect((await verify(address, second)).status).toBe(status)
  })

  it("answers alike whether or not the address has an account", async () => {
    const { address } = await server.user()
    const [known, unknown] = [await ask(address), await ask("stranger@example.org")]
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body])
  })

  it("sends an address five codes an hour and fifteen a day", async () => {
    const burst = () => inParallel(7, () => ask("eager@example.org"))
    for (let hour = 0; hour < 3; hour += 1) {
      expect(statusCounts(await burst())).toEqual({ 204: 5, 429: 2 })
      server.clock.advance(HOUR)
    }
    const refusal = await ask("eager@example.org", { "Accept-Language": "tr-TR,en;q=0.8" })
    expect(refusal.headers.get("Retry-After")).toBe(String(21 * 3600))
    expect(refusal.body.error.message).toContain("21 sa sonra")
    server.clock.advance(DAY)
    expect((await ask("eager@example.org")).status).toBe(204)
  })
})

describe("the ceiling per IP", () => {
  const direct = suiteServer()
  const proxied = suiteServer({ settings: { TRUSTED_PROXIES: "127.0.0.0/8" } })

  const statusAfterCeiling = async (server, forwardedFor) => {
    const { ask } = signInAt(server)
    await ask("first@example.org", { "X-Forwarded-For": "203.0.113.1" })
    await server.query("update quotas set used = 1000 where key like 'codes:ip:%'")
    return (await ask("second@example.org", { "X-Forwarded-For": forwardedFor })).status
  }

  it("ignores a forwarded-for header from an unknown sender", async () => {
    expect(await statusAfterCeiling(direct, "203.0.113.2")).toBe(429)
  })

  it("believes only the hop that a named proxy added", async () => {
    expect(await statusAfterCeiling(proxied, "203.0.113.2, 203.0.113.1")).toBe(429)
    expect(await statusAfterCeiling(proxied, "203.0.113.3")).toBe(204)
  })
})

describe("SMS", () => {
  const server = suiteServer({ settings: { SMS_DAILY_BUDGET: "2" } })
  const withoutSms = suiteServer({ ports: { sms: undefined } })
  const { ask } = signInAt(server)

  it("goes only to the town's own country by default", async () => {
    expect((await ask("+44 7400 123456")).body.error.code).toBe("sms_not_offered")
  })

  it("keeps to a budget that renews at the town's midnight, while e-mail goes on", async () => {
    const replies = await inParallel(4, (n) => ask(`0532 111 22 3${n}`))
    expect(statusCounts(replies)).toEqual({ 204: 2, 429: 2 })
    expect((await ask("mail@example.org")).status).toBe(204)
    server.clock.set("2026-03-18T00:00:00+03:00")
    expect((await ask("0532 111 22 39")).status).toBe(204)
  })

  it("is not offered without a gateway", async () => {
    expect((await withoutSms.guest().get("/town")).body.sms).toBe(false)
    expect((await signInAt(withoutSms).ask("05321234567")).body.error.code).toBe("sms_not_offered")
  })
})

describe("a mail outage", () => {
  let down = true
  const send = () => (down ? Promise.reject(new Error("down")) : Promise.resolve())
  const server = suiteServer({ settings: { LOG_LEVEL: "silent" }, ports: { mailer: { send } } })

  it("is reported, and does not use up the address's codes", async () => {
    const { ask } = signInAt(server)
    for (let attempt = 0; attempt < 6; attempt += 1) {
      expect((await ask("patient@example.org")).body.error.code).toBe("code_not_sent")
    }
    down = false
    expect((await ask("patient@example.org")).status).toBe(204)
  })
})
