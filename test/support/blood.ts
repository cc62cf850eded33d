import { after, HOUR } from "@meydan/contracts"
import { expect } from "vitest"

export const CONTACT = "+905321234567"

/** The body of a valid request, with only the fields that the API requires. */
export const bloodNeed = (server, { hours = 5, ...fields } = {}) => ({
  bloodGroup: "0-",
  units: 2,
  hospital: "Deniz Hastanesi",
  deadline: after(server.clock.now(), hours * HOUR).toISOString(),
  contactPhone: "0532 123 45 67",
  ...fields,
})

/** A pending request with its `path`, and its `owner`, who is a new user unless given. */
export const postNeed = async (server, { owner, ...fields } = {}) => {
  owner ??= await server.user({ language: "en" })
  const { status, body } = await owner.post("/blood-requests", bloodNeed(server, fields))
  expect(status).toBe(201)
  return { ...body, owner, path: `/blood-requests/${body.id}` }
}

export const openNeed = async (server, fields) => {
  const request = await postNeed(server, fields)
  const staff = await server.user({
    address: "verifier@example.org",
    role: "staff",
    staffBloodAlerts: false,
  })
  expect((await staff.post(`${request.path}/verify`)).body.status).toBe("open")
  return request
}

/** An opted-in donor who reads English, and whose push token is their id. */
export const donorWithPhone = async (server, bloodGroup, columns = {}) => {
  const donor = await server.user({ language: "en", ...columns })
  await donor.patch("/me", { bloodGroup, bloodAlerts: true, pushToken: donor.id })
  return donor
}

/** What has reached a user's token or sign-in address once the queue is idle, oldest first. */
export const messagesTo = async (server, { id, address }) => {
  await server.jobsDone()
  return server.sent.filter(({ to }) => to === id || to === address).reverse()
}

export const titlesTo = async (server, user) =>
  (await messagesTo(server, user)).map(({ title }) => title)
