import { beforeAll, expect, it } from "vitest"
import { askQuestion } from "../../support/assistant.ts"
import { openNeed } from "../../support/blood.ts"
import { startRound } from "../../support/games.ts"
import { httpClient } from "../../support/http.ts"
import { fileRequest, moveRequest } from "../../support/requests.ts"
import { askForCode, grantPoints, buy, openShop, redeem } from "../../support/rewards.ts"
import { suiteServer } from "../../support/suite.ts"
import { dumpTables, findTablesContaining } from "../../support/tables.ts"

const PERSONAL_DATA = {
  address: "silinecek.kisi@example.org",
  displayName: "Silinecek Kişi",
  pushToken: "push-token-of-the-deleted-user",
  contactPhone: "5447654321",
  bloodNote: "Annem için, üçüncü kat",
  chatQuestion: "Evime en yakın müze hangisi?",
}

const server = suiteServer()
let user, staff, secondSession, civicRequest, bloodRequest, redeemedVoucher, unusedVoucher
let tablesBefore, tablesAfter

const signIn = async (address, inviteCode) => {
  const credentials = await askForCode(server, address)
  return (await server.guest().post("/auth/verify", { ...credentials, inviteCode })).body
}

const useBloodDonation = async () => {
  const { contactPhone, bloodNote } = PERSONAL_DATA
  await user.patch("/me", { bloodGroup: "0-", bloodAlerts: true })
  bloodRequest = await openNeed(server, { owner: user, contactPhone, note: bloodNote })
  const { path } = await openNeed(server)
  await user.post(`${path}/offers`)
  await user.patch(`${path}/offers/mine`, { status: "donated" })
  await user.put("/me/blood-alert-pause", { paused: true })
}

const earnPoints = async () => {
  const [place] = (await user.get("/places")).body
  await user.post(`/places/${place.id}/visits`, place)
  const quiz = (await user.get("/tasks")).body.find(({ kind }) => kind === "quiz")
  await user.post(`/tasks/${quiz.id}/answers`, { question: 0, option: 0 })
  await (await startRound(server, user, "line")).win()
  await signIn("invitee@example.org", user.inviteCode)
  await grantPoints(server, user, 200)
}

const buyVouchers = async () => {
  const { merchant, campaign } = await openShop(server, { limitPerPerson: 2 })
  redeemedVoucher = (await buy(user, campaign)).body
  unusedVoucher = (await buy(user, campaign)).body
  await redeem(merchant, redeemedVoucher.code)
}

beforeAll(async () => {
  const { address, displayName, pushToken } = PERSONAL_DATA
  user = await server.user({ address, displayName })
  staff = await server.user({ role: "staff" })
  secondSession = await signIn(address)
  await user.patch("/me", { pushToken })
  civicRequest = await moveRequest(staff, await fileRequest(user), "in_review", "in_progress")
  await useBloodDonation()
  await earnPoints()
  await buyVouchers()
  await askQuestion(user, PERSONAL_DATA.chatQuestion)
  await server.jobsDone()
  tablesBefore = await dumpTables(server)

  await user.delete("/me")
  await server.jobsDone()
  tablesAfter = await dumpTables(server)
})

it("starts with a row in every table that has a user_id column", async () => {
  const tables = await server.query(
    "select table_name from information_schema.columns where column_name = 'user_id'",
  )
  const expected = expect.arrayContaining(tables.map(({ table_name }) => table_name))
  expect(findTablesContaining(tablesBefore, user.id)).toEqual(expected)
})

it("leaves the user's id in no table", () => {
  expect(findTablesContaining(tablesAfter, user.id)).toEqual([])
})

it.each(Object.entries(PERSONAL_DATA))("leaves the user's %s in no table", (_field, value) => {
  expect(findTablesContaining(tablesBefore, value)).not.toEqual([])
  expect(findTablesContaining(tablesAfter, value)).toEqual([])
})

it("leaves the user's first name in no table", () => {
  expect(findTablesContaining(tablesAfter, "Silinecek")).toEqual([])
})

it("rejects the access token of another session", async () => {
  const headers = { Authorization: `Bearer ${secondSession.accessToken}` }
  expect((await httpClient(server.url).get("/me", headers)).status).toBe(401)
})

it("rejects the refresh token of another session", async () => {
  const { refreshToken } = secondSession
  expect((await server.guest().post("/auth/refresh", { refreshToken })).status).toBe(401)
})

it("keeps the civic request for staff", async () => {
  const response = await staff.get(`/staff/requests/${civicRequest.id}`)
  expect(response.body).toMatchObject({ title: civicRequest.title, status: "in_progress" })
})

it("keeps the civic request's photo for staff", async () => {
  await server.runSchedules()
  expect((await staff.get(`/media/${civicRequest.photoIds[0]}`)).status).toBe(200)
})

it("closes the open blood request", async () => {
  expect((await staff.get(bloodRequest.path)).body.status).toBe("removed")
})

it("keeps the redeemed voucher", () => {
  expect(findTablesContaining(tablesAfter, redeemedVoucher.id)).toEqual(["vouchers"])
})

it("deletes the unused voucher", () => {
  expect(findTablesContaining(tablesAfter, unusedVoucher.id)).toEqual([])
})

it("returns the unused voucher to the campaign's stock", async () => {
  expect(await server.query("select taken from campaigns")).toEqual([{ taken: 1 }])
})
