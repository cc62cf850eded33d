import { MINUTE } from "@meydan/contracts"
import { scene } from "../browser/scene.ts"
import { openNeed, postNeed } from "../support/blood.ts"

const HOSPITAL = "Mehmet Akif Ersoy Devlet Hastanesi"

const mostUrgent = async (server) => (await server.guest().get("/blood-requests")).body[0].id
const anOpenRequest = async (server) => `blood/${await mostUrgent(server)}`

const ownOpenRequest = async (server) => {
  const owner = await server.as("resident")
  const { id, path } = await openNeed(server, {
    owner,
    hospital: HOSPITAL,
    bloodGroup: "AB+",
    units: 3,
  })
  const [donor, neighbour] = [await server.as("donor"), await server.as("neighbour")]
  for (const person of [donor, neighbour]) await person.post(`${path}/offers`)
  await donor.patch(`${path}/offers/mine`, { status: "donated" })
  await server.jobsDone()
  return `blood/${id}`
}

const pressing =
  (...keys) =>
  async (page, t) => {
    for (const key of keys)
      await page
        .button(t(key))
        .or(page.radio(t(key)))
        .click()
  }

const OFFER = ["blood_offer", "blood_check_confirm"]

scene("blood-home", { as: "donor" })
scene("blood-list", { as: "donor", open: "blood", states: true })
scene("blood-new", { as: "resident", open: "blood/new", height: 1200 })
scene("blood-detail", { open: anOpenRequest, states: true })
scene("blood-share", { open: anOpenRequest, steps: pressing("blood_share") })
scene("blood-self-check", { as: "donor", open: anOpenRequest, steps: pressing("blood_offer") })
scene("blood-contact", { as: "donor", open: anOpenRequest, steps: pressing(...OFFER) })
scene("blood-donated", {
  as: "donor",
  open: anOpenRequest,
  steps: pressing(...OFFER, "blood_outcome_donated", "blood_outcome_confirm"),
})
scene("blood-own", { as: "resident", open: ownOpenRequest })
scene("blood-extend", {
  as: "resident",
  open: ownOpenRequest,
  steps: pressing("more_actions", "blood_extend"),
})
scene("blood-waiting", {
  as: "resident",
  open: async (server) => {
    const { id } = await postNeed(server, { owner: await server.as("resident") })
    server.clock.advance(12 * MINUTE)
    return `blood/${id}`
  },
})
scene("blood-consent", { as: "resident", open: "donor" })
scene("blood-donor", { as: "donor", open: "donor" })
scene("blood-queue", { as: "staff", open: "staff/blood", states: true })
scene("blood-queue-open", { as: "staff", open: "staff/blood", steps: pressing("blood_queue_open") })
scene("blood-donor-counts", {
  as: "staff",
  open: "staff/blood",
  steps: pressing("blood_queue_donors"),
})
scene("blood-verify", {
  as: "staff",
  open: async (server) => `blood/${(await postNeed(server)).id}`,
  steps: pressing("blood_verify"),
})
scene("blood-removal", { as: "staff", open: "staff/blood", steps: pressing("blood_remove") })
scene("blood-own-list", {
  as: "resident",
  open: async (server) => {
    const owner = await server.as("resident")
    const { path } = await openNeed(server, { owner, hospital: HOSPITAL, bloodGroup: "B-" })
    await owner.post(`${path}/fulfil`)
    await ownOpenRequest(server)
    await postNeed(server, { owner })
    return "blood"
  },
  steps: pressing("blood_filter_mine"),
})
scene("blood-edit", {
  as: "resident",
  open: ownOpenRequest,
  height: 1100,
  steps: pressing("more_actions", "blood_edit"),
})
scene("blood-closed", {
  as: "donor",
  open: async (server) => {
    const { id, path, owner } = await openNeed(server, { hospital: HOSPITAL })
    await (await server.as("donor")).post(`${path}/offers`)
    await owner.post(`${path}/fulfil`)
    return `blood/${id}`
  },
})
scene("blood-staff-detail", {
  as: "staff",
  open: async (server) =>
    `blood/${(await postNeed(server, { hospital: HOSPITAL, bloodGroup: "B+" })).id}`,
})
