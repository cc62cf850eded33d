import { expect, test } from "vitest"
import { notify } from "../../server/src/features/notifications/index.ts"
import { suiteServer } from "../support/suite.ts"

const server = suiteServer()

const MESSAGE = {
  kind: "request",
  title: { tr: "Başlık", en: "Title" },
  body: { tr: "Metin", en: "Text" },
  link: "requests",
}

const send = async (to, changes = {}) => {
  await server.deps.db.transaction((tx) => notify(server.deps, tx, { to, ...MESSAGE, ...changes }))
  await server.jobsDone()
}

const sentTo = (to) => server.sent.filter((message) => message.to === to)

test("a notification is pushed in the user's language and stands in their inbox", async () => {
  const user = await server.user({ language: "en" })
  await user.patch("/me", { pushToken: "phone" })
  await send(user.id)
  expect(sentTo("phone")).toMatchObject([{ title: "Title", text: "Text", link: "requests" }])
  expect((await user.get("/notifications")).body.items).toMatchObject([{ ...MESSAGE, read: false }])
  expect((await user.get("/notifications/summary")).body.unread).toBe(1)
})

test("only blood goes by mail to someone without a device", async () => {
  const staff = await server.user({ role: "staff" })
  await send([staff.id])
  await send("staff", { kind: "staffBlood" })
  expect(sentTo(staff.address)).toMatchObject([{ channel: "mail", title: "Başlık" }])
})
