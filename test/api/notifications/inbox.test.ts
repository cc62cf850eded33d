import { DAY } from "@meydan/contracts"
import { expect, test } from "vitest"
import { notify, withdrawNotifications } from "../../../server/src/features/notifications/index.ts"
import { donorWithPhone, messagesTo, openNeed } from "../../support/blood.ts"
import { suiteServer } from "../../support/suite.ts"

const server = suiteServer()

const MESSAGE = {
  kind: "request",
  title: { tr: "Başlık", en: "Title" },
  body: { tr: "Metin", en: "Text" },
  link: "requests",
}

const send = (user, changes = {}, afterwards = () => {}) =>
  server.deps.db.transaction(async (tx) => {
    await notify(server.deps, tx, { to: user.id, ...MESSAGE, ...changes })
    await afterwards(tx)
  })

const userWithPhone = async (columns) => {
  const user = await server.user(columns)
  await user.patch("/me", { pushToken: user.id })
  return user
}

const inboxOf = async (user, query = "") => (await user.get(`/notifications?${query}`)).body
const unreadOf = async (user) => (await user.get("/notifications/summary")).body.unread

test("a notification reaches each device in the user's language, and stands in the inbox", async () => {
  const user = await userWithPhone({ language: "en" })
  await user.patch("/me", { pushToken: "tablet", pushPlatform: "ios" })
  await send(user)

  const push = [{ channel: "push", title: "Title", text: "Text", link: "requests" }]
  expect(await messagesTo(server, user)).toMatchObject(push)
  expect(await messagesTo(server, { id: "tablet" })).toMatchObject(push)
  expect((await inboxOf(user)).items).toMatchObject([{ ...MESSAGE, read: false }])
})

test("a token belongs to the last account that registered it", async () => {
  const [before, now] = [await userWithPhone(), await server.user()]
  await now.patch("/me", { pushToken: before.id })
  await send(before, { link: "first" })
  await send(now, { link: "second" })
  expect(await messagesTo(server, before)).toMatchObject([{ link: "second" }])
})

test("a cause that is rolled back leaves no notification", async () => {
  const user = await userWithPhone()
  await expect(send(user, {}, (tx) => tx.rollback())).rejects.toThrow()
  expect(await messagesTo(server, user)).toEqual([])
  expect((await inboxOf(user)).items).toEqual([])
})

test("one that is no longer true is not sent, and is not unread", async () => {
  const user = await userWithPhone()
  await send(user, { topic: "news" }, (tx) => withdrawNotifications(server.deps, tx, "news"))
  expect(await messagesTo(server, user)).toEqual([])
  expect((await inboxOf(user)).items).toMatchObject([{ outdated: true }])
  expect(await unreadOf(user)).toBe(0)
})

test.each([
  ["requestAlerts", "reward"],
  ["rewardAlerts", "request"],
])("with %s off, only a %s is pushed", async (toggle, kept) => {
  const user = await userWithPhone()
  await user.patch("/me", { [toggle]: false })
  for (const kind of ["request", "reward"]) await send(user, { kind, link: kind })
  expect(await messagesTo(server, user)).toMatchObject([{ link: kept }])
  expect(await unreadOf(user)).toBe(2)
})

test("the inbox pages newest first, and reading marks only the reader's", async () => {
  const [user, other] = [await server.user(), await server.user()]
  for (const link of ["a", "b", "c"]) await send({ id: [user.id, other.id] }, { link })
  const first = await inboxOf(user, "limit=2")
  const second = await inboxOf(user, `cursor=${first.nextCursor}`)
  expect([...first.items, ...second.items].map(({ link }) => link)).toEqual(["c", "b", "a"])

  await user.post("/notifications/read", { id: first.items[0].id })
  expect((await user.get("/notifications/summary")).body).toMatchObject({
    unread: 2,
    newestUnread: { link: "b" },
  })
  await user.post("/notifications/read")
  expect([await unreadOf(user), await unreadOf(other)]).toEqual([0, 3])
})

test("withdrawing a blood group also erases the alerts that would give it away", async () => {
  const donor = await donorWithPhone(server, "0-")
  await openNeed(server)
  await send(donor)
  await server.jobsDone()
  expect(await unreadOf(donor)).toBe(2)
  await donor.patch("/me", { bloodGroup: null })
  expect((await inboxOf(donor)).items).toMatchObject([{ kind: "request" }])
})

test("notifications are kept for 90 days", async () => {
  const user = await server.user()
  for (const link of ["old", "recent"]) {
    await send(user, { link })
    server.clock.advance(46 * DAY)
  }
  await server.runSchedules("clear-old-notifications")
  expect((await inboxOf(user)).items).toMatchObject([{ link: "recent" }])
})

test("marking a link as read leaves notifications with other links unread", async () => {
  const user = await server.user()
  for (const link of ["a", "b", "a"]) await send(user, { link })
  await user.post("/notifications/read", { link: "a" })

  const { body: summary } = await user.get("/notifications/summary")
  expect(summary).toMatchObject({ unread: 1, newestUnread: { link: "b" } })
})

test("an urgent notification overtakes a backlog of ordinary ones", async () => {
  const backlogSize = 60
  const user = await userWithPhone()
  await server.deps.db.transaction(async (tx) => {
    for (let index = 0; index < backlogSize; index += 1) {
      await notify(server.deps, tx, { to: user.id, ...MESSAGE })
    }
    await notify(server.deps, tx, { to: user.id, ...MESSAGE, kind: "bloodUpdate", link: "urgent" })
  })

  const links = (await messagesTo(server, user)).map(({ link }) => link)
  // Workers run concurrently, so a few ordinary pushes may complete first.
  expect(links.slice(0, backlogSize / 2)).toContain("urgent")
})

test("deleting an account deletes its own notifications and keeps shared ones", async () => {
  const [user, otherUser] = [await server.user(), await server.user()]
  await send(user, { topic: "deletion", link: "own" })
  await send({ id: [user.id, otherUser.id] }, { topic: "deletion", link: "shared" })
  await server.jobsDone()
  await user.delete("/me")

  const rows = await server.query("select link from notifications where topic = 'deletion'")
  expect(rows).toEqual([{ link: "shared" }])
})
