import { expect, it } from "vitest"
import { runAdmin } from "../../../dev/processes.ts"
import { suiteServer } from "../../support/suite.ts"

const server = suiteServer()

it("grant-role takes effect at the user's next call", async () => {
  const user = await server.user({ address: "+905321234567" })
  expect((await user.get("/staff/actions")).status).toBe(403)
  expect((await runAdmin(["grant-role", "0532 123 45 67", "Staff"], server.env)).code).toBe(0)
  expect((await user.get("/staff/actions")).status).toBe(200)
})

it("grant-role names a wrong role and changes nothing", async () => {
  const { code, stderr } = await runAdmin(["grant-role", "mayor@example.org", "mayor"], server.env)
  expect([code, stderr]).toEqual([1, expect.stringContaining("resident, staff, merchant")])
  expect(await server.query("select from users where email = 'mayor@example.org'")).toEqual([])
})

it("staff grant and revoke the merchant role, and both are recorded", async () => {
  const staff = await server.user({ role: "staff", displayName: "Ayşe" })
  const owner = await server.user({ address: "owner@example.org" })
  await staff.post("/staff/merchants", { address: "Owner@Example.org" })
  expect((await owner.get("/me")).body.role).toBe("merchant")
  expect((await staff.get("/staff/merchants")).body).toMatchObject([{ id: owner.id }])

  server.clock.advance(1000)
  expect((await staff.delete(`/staff/merchants/${owner.id}`)).status).toBe(204)
  expect((await owner.get("/me")).body.role).toBe("resident")

  const first = (await staff.get("/staff/actions?limit=1")).body
  const second = (await staff.get(`/staff/actions?limit=1&cursor=${first.nextCursor}`)).body
  expect([...first.items, ...second.items]).toMatchObject([
    { action: "merchant.revoked", staffName: "Ayşe", createdAt: server.clock.now().toISOString() },
    { action: "merchant.granted", staffId: staff.id, subjectId: owner.id },
  ])
  expect(second.nextCursor).toBeNull()
})

it("staff cannot change a colleague's role", async () => {
  const staff = await server.user({ role: "staff" })
  const colleague = await server.user({ role: "staff" })
  expect((await staff.post("/staff/merchants", { address: colleague.address })).status).toBe(409)
  expect((await staff.delete(`/staff/merchants/${colleague.id}`)).status).toBe(404)
})
