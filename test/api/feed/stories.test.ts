import { DAY, HOUR } from "@meydan/contracts"
import { beforeAll, beforeEach, expect, test } from "vitest"
import { inParallel, statusCounts } from "../../support/http.ts"
import { suiteServer } from "../../support/suite.ts"
import { uploadPicture } from "../places/support.ts"

const server = suiteServer()
let staff
let content
beforeAll(async () => void (staff = await server.user({ role: "staff" })))
beforeEach(async () => {
  await server.query("delete from stories")
  content = { imageId: await uploadPicture(staff), caption: "Kordonda gün batımı" }
})

const live = async () => (await server.guest().get("/stories")).body
const pictureStatus = async () => (await server.guest().get(`/media/${content.imageId}`)).status

test("a story is gone 24 hours after it was published, edited or not", async () => {
  const { body: story } = await staff.post("/stories", content)
  server.clock.advance(DAY - 1)
  await staff.put(`/stories/${story.id}`, { ...content, captionEn: "Sunset" })
  expect(await live()).toEqual([{ ...story, captionEn: "Sunset" }])
  server.clock.advance(1)
  expect(await live()).toEqual([])
  expect((await staff.put(`/stories/${story.id}`, content)).status).toBe(404)
})

test("expired stories are cleared, and a picture goes with the last that shows it", async () => {
  await inParallel(2, () => staff.post("/stories", content))
  server.clock.advance(HOUR)
  const { body: latest } = await staff.post("/stories", content)
  expect((await live())[0]).toEqual(latest)

  server.clock.advance(DAY - HOUR)
  await server.runSchedules("clear-expired-stories")
  expect(await server.query("select id from stories")).toEqual([{ id: latest.id }])
  expect(await pictureStatus()).toBe(200)
  await staff.delete(`/stories/${latest.id}`)
  expect(await pictureStatus()).toBe(404)
})

test("at most 30 stories are up at once", async () => {
  const replies = await inParallel(33, () => staff.post("/stories", content))
  expect(statusCounts(replies)).toEqual({ 201: 30, 409: 3 })
})
