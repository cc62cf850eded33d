import { describe, expect, test } from "vitest"
import { askForCode, balanceOf } from "../../support/rewards.ts"
import { suiteServer } from "../../support/suite.ts"

const server = suiteServer({ settings: { PUBLIC_URL: "https://meydan.example.org" } })

const verify = (body) => server.guest().post("/auth/verify", body)
const join = async (inviteCode, address) =>
  (await verify({ ...(await askForCode(server, address)), inviteCode })).body.user

test("an invite pays 100 to each side, and tells the inviter", async () => {
  const inviter = await server.user()
  const typed = [...inviter.inviteCode.toLowerCase()].join(" ")
  expect((await join(typed)).points).toBe(100)
  expect((await inviter.get("/points")).body.items).toMatchObject([
    { amount: 100, reason: "invite" },
  ])
  expect((await inviter.get("/invite")).body).toEqual({
    code: inviter.inviteCode,
    url: `https://meydan.example.org/invite/${inviter.inviteCode}`,
    used: 1,
  })
  expect((await inviter.get("/notifications")).body.items).toMatchObject([{ link: "invite" }])
})

test("an invitee's account has the inviter's id in invitedBy", async () => {
  const inviter = await server.user()
  expect((await join(inviter.inviteCode)).invitedBy).toBe(inviter.id)
})

test("a mistyped invite code is reported beside its field, and keeps the one-time code", async () => {
  const inviter = await server.user()
  const verification = await askForCode(server)
  for (let attempt = 0; attempt < 6; attempt += 1) {
    const { status, body } = await verify({ ...verification, inviteCode: "000000" })
    expect(status).toBe(400)
    expect(body.error.details.fields.inviteCode).toContain("no such invite code")
  }
  const { body } = await verify({ ...verification, inviteCode: inviter.inviteCode })
  expect(body.user.points).toBe(100)
})

describe("nothing is earned by", () => {
  test("an existing account, with its own code or another's", async () => {
    const [inviter, member] = [await server.user(), await server.user()]
    expect((await join(member.inviteCode, member.address)).points).toBe(0)
    expect((await join(inviter.inviteCode, member.address)).points).toBe(0)
    expect(await balanceOf(inviter)).toBe(0)
  })

  test.each([
    ["deniz@example.org", "deniz+2@example.org"],
    ["denizkaya@gmail.com", "deniz.kaya@gmail.com"],
  ])("an alias of %s", async (known, alias) => {
    const inviter = await server.user()
    await join(undefined, known)
    expect((await join(inviter.inviteCode, alias)).points).toBe(0)
    expect(await balanceOf(inviter)).toBe(0)
  })

  test("deleting an account and joining again, which frees no invite either", async () => {
    const inviter = await server.user()
    const { id, email } = await join(inviter.inviteCode)
    await server.query("delete from users where id = $1", [id])
    expect((await join(inviter.inviteCode, email)).points).toBe(0)
    expect(await balanceOf(inviter)).toBe(100)
    expect((await inviter.get("/invite")).body.used).toBe(1)
    expect(JSON.stringify(await server.query("table known_mailboxes"))).not.toContain("@")
  })
})

test("the shared page shows the code and opens the app with it, naming nobody", async () => {
  const { inviteCode } = await server.user({ displayName: "Gizli İsim" })
  const { body } = await server.guest().get(`/invite/${inviteCode.toLowerCase()}`)
  expect(body).toContain(`href="meydan://sign-in/${inviteCode}"`)
  expect(body).not.toContain("Gizli")
  const unknown = await server.guest().get("/invite/%3Cb%3E")
  expect(unknown.status).toBe(404)
  expect(unknown.body).not.toContain("<b>")
})
