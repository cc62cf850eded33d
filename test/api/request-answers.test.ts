import { beforeAll, describe, expect, test } from "vitest"
import { inParallel, statusCounts } from "../support/http.ts"
import { fileRequest, moveRequest, uploadPhoto } from "../support/requests.ts"
import { suiteServer } from "../support/suite.ts"

const server = suiteServer()
let owner, staff, colleague
beforeAll(async () => {
  owner = await server.user({ language: "en" })
  staff = await server.user({ role: "staff", displayName: "Ayşe Kaya" })
  colleague = await server.user({ role: "staff" })
  await owner.patch("/me", { pushToken: "owner-phone" })
  await staff.patch("/me", { pushToken: "staff-phone" })
})

const answer = (who, { id }, body) =>
  who.post(`/requests/${id}/updates`, { message: "Bakıyoruz", ...body })

const pushesAbout = async ({ id }, to) => {
  await server.jobsDone()
  return server.sent.filter((message) => message.to === to && message.link.endsWith(id))
}

test.each([
  [[], ["in_review", "rejected"]],
  [["in_review"], ["in_progress", "rejected"]],
  [
    ["in_review", "in_progress"],
    ["resolved", "rejected"],
  ],
  [["in_review", "in_progress", "resolved"], []],
  [["rejected"], []],
])("after %j, staff may choose only %j", async (path, legal) => {
  const photoIds = [await uploadPhoto(owner)]
  for (const toStatus of ["submitted", "in_review", "in_progress", "resolved", "rejected"]) {
    const request = await moveRequest(staff, await fileRequest(owner, { photoIds }), ...path)
    const { status } = await answer(staff, request, { toStatus })
    expect(status, toStatus).toBe(legal.includes(toStatus) ? 201 : 409)
  }
})

test("a change needs a message, reaches the owner and is recorded", async () => {
  const request = await fileRequest(owner)
  for (const message of [undefined, "", " \n "]) {
    expect((await answer(staff, request, { toStatus: "in_review", message })).status).toBe(400)
  }
  await answer(staff, request, { toStatus: "in_review" })

  expect(await pushesAbout(request, "owner-phone")).toMatchObject([
    { title: "Your request is now: In review", text: expect.stringContaining("Bakıyoruz") },
  ])
  const log = "select staff_id, action from staff_actions where subject_id = $1"
  expect(await server.query(log, [request.id])).toEqual([
    { staff_id: staff.id, action: "request.status_changed" },
  ])
})

test("a reply keeps the status, and only staff learn who wrote it", async () => {
  const request = await fileRequest(owner)
  await answer(staff, request, { message: "Hangi direk?" })
  await answer(staff, request, { toStatus: "in_review" })
  const { body } = await owner.get(`/requests/${request.id}`)

  expect(body.updates).toMatchObject([
    { fromStatus: "submitted", toStatus: "submitted", message: "Hangi direk?" },
    { fromStatus: "submitted", toStatus: "in_review", message: "Bakıyoruz" },
  ])
  expect(await pushesAbout(request, "owner-phone")).toHaveLength(2)
  expect(JSON.stringify(body)).not.toContain("Ayşe")
  const { updates } = (await colleague.get(`/staff/requests/${request.id}`)).body
  expect(updates[0].staffName).toBe("Ayşe Kaya")
})

test("the after photo comes only with resolving, and only its request's owner sees it", async () => {
  const request = await moveRequest(staff, await fileRequest(owner), "in_review", "in_progress")
  const photoId = await uploadPhoto(staff)
  expect((await answer(staff, request, { toStatus: "rejected", photoId })).status).toBe(400)
  expect((await answer(colleague, request, { toStatus: "resolved", photoId })).status).toBe(422)
  expect((await owner.get(`/media/${photoId}`)).status).toBe(404)

  await answer(staff, request, { toStatus: "resolved", photoId })
  expect((await owner.get(`/media/${photoId}`)).status).toBe(200)
  expect((await (await server.user()).get(`/media/${photoId}`)).status).toBe(404)
})

describe("at the same moment", () => {
  test("an edit and a staff change cannot both win", async () => {
    await inParallel(8, async () => {
      const request = await fileRequest(owner)
      const [edit, change] = await Promise.all([
        owner.patch(`/requests/${request.id}`, { title: "Başka bir başlık" }),
        answer(staff, request, { toStatus: "in_review", revision: request.revision }),
      ])
      expect([
        [undefined, "request_edited_meanwhile"],
        ["request_locked", undefined],
      ]).toContainEqual([edit.body.error?.code, change.body.error?.code])
    })
  })

  test("of two staff changes, the loser is told what happened", async () => {
    const request = await fileRequest(owner)
    const replies = await Promise.all([
      answer(staff, request, { toStatus: "in_review", revision: 0 }),
      answer(colleague, request, { toStatus: "rejected", revision: 0 }),
    ])
    const [won, lost] = replies.toSorted((a, b) => a.status - b.status)

    expect(won.body.updates).toHaveLength(1)
    expect(lost.body.error).toMatchObject({
      code: "request_answered_meanwhile",
      message: expect.stringContaining(won.body.status === "rejected" ? "Rejected" : "In review"),
    })
  })

  test("the same change, sent ten times with no revision, happens once", async () => {
    const request = await fileRequest(owner)
    const replies = await inParallel(10, () => answer(staff, request, { toStatus: "in_review" }))
    expect(statusCounts(replies)).toEqual({ 201: 1, 409: 9 })
    expect(await pushesAbout(request, "owner-phone")).toHaveLength(1)
  })
})

test("the owner says whether it was really fixed, and a no goes back to staff", async () => {
  const request = await moveRequest(staff, await fileRequest(owner), "in_review", "in_progress")
  const say = async (who, fixed) =>
    (await who.put(`/requests/${request.id}/verdict`, { fixed })).status
  const disputed = async () => (await staff.get("/staff/requests?status=disputed")).body.items
  expect(await say(owner, true)).toBe(409)
  await moveRequest(staff, request, "resolved")
  expect(await say(staff, true)).toBe(404)

  expect([await say(owner, false), await say(owner, false)]).toEqual([200, 200])
  expect(await pushesAbout(request, "staff-phone")).toHaveLength(1)
  expect(await disputed()).toMatchObject([{ id: request.id, fixed: false }])

  expect([await say(owner, true), await say(owner, false)]).toEqual([200, 409])
  expect(await disputed()).toEqual([])
})
