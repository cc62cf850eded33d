import { randomUUID } from "node:crypto"
import { openNeed, postNeed } from "./blood.ts"
import { createDuty, createPharmacy } from "./pharmacies.ts"
import { fileRequest, moveRequest, uploadPhoto } from "./requests.ts"
import { openShop } from "./rewards.ts"

const createAsStaff = (path, body) => async (server) => {
  const staff = await server.user({ role: "staff" })
  const response = await staff.post(path, { imageId: await uploadPhoto(staff), ...body })
  return { id: response.body.id }
}

const createAsResident = (path, body) => async (server) => {
  const owner = await server.user()
  return { owner, id: (await owner.post(path, body)).body.id }
}

const createPhoto = async (server) => {
  const owner = await server.user()
  return { owner, id: (await fileRequest(owner)).photoIds[0] }
}

const createRequest = async (server) => {
  const owner = await server.user()
  return { owner, id: (await fileRequest(owner)).id }
}

const createResolvedRequest = async (server) => {
  const request = await createRequest(server)
  const staff = await server.user({ role: "staff" })
  await moveRequest(staff, request, "in_review", "in_progress", "resolved")
  return request
}

const createCampaign = async (server) => {
  const { merchant, campaign } = await openShop(server)
  return { owner: merchant, id: campaign.id }
}

const createShop = async (server) => {
  const { owner } = await createCampaign(server)
  return { owner, id: (await owner.get("/merchant/shop")).body.id }
}

const createStory = async (server) => {
  // Fuzzing POST /stories can reach the limit on live stories.
  await server.query("delete from stories")
  return createAsStaff("/stories", { caption: "Kordonda akşam" })(server)
}

const createTask = async (server) => {
  // Fuzzing POST /tasks can reach the limit on tasks.
  await server.query("delete from tasks where kind = 'request'")
  return createAsStaff("/tasks", { kind: "request", title: "Bildir", reward: 10 })(server)
}

const findQuiz = async (server) => {
  const [quiz] = await server.query("select id from tasks where kind = 'quiz' order by position")
  return quiz
}

const createStaffResource = (create) => async (server) =>
  create(await server.user({ role: "staff" }))

const findFirstItem = (path) => async (server) => (await server.guest().get(path)).body[0]

const POST = { title: "Duyuru başlığı", body: "Duyurunun ayrıntılı metni." }

/** The first entry whose pattern matches a route's name creates the resource for its `{id}`. */
const RESOURCE_FACTORIES = [
  [/\/media\//, createPhoto],
  [/\/verdict$/, createResolvedRequest],
  [/\/requests\/\{id\}/, createRequest],
  [/\/blood-requests\/\{id\}\/verify/, postNeed],
  [/\/blood(-requests)?\/\{id\}/, openNeed],
  [/\/campaigns\/\{id\}/, createCampaign],
  [/\/shops\/\{id\}/, createShop],
  [/\/merchants\/\{id\}/, (server) => server.user({ role: "merchant" })],
  [/\/games\/rounds\/\{id\}/, createAsResident("/games/rounds", { game: "place" })],
  [/\/assistant\/threads\/\{id\}/, createAsResident("/assistant/threads")],
  [/\/tasks\/\{id\}\//, findQuiz],
  [/\/tasks\/\{id\}/, createTask],
  [/\/pharmacies\/\{id\}/, createStaffResource(createPharmacy)],
  [/\/pharmacy-duties\/\{id\}/, createStaffResource((staff) => createDuty(staff, "2026-03-17"))],
  [/\/lines\/\{id\}/, findFirstItem("/lines")],
  [/\/stops\/\{id\}/, findFirstItem("/stops")],
  [/\/news\/\{id\}/, createAsStaff("/news", POST)],
  [/\/stories\/\{id\}/, createStory],
  [
    /\/events\/\{id\}/,
    createAsStaff("/events", {
      ...POST,
      venue: "Kordon",
      startsAt: "2026-03-18T12:00:00Z",
      endsAt: "2026-03-18T14:00:00Z",
    }),
  ],
  [
    /\/places\/\{id\}/,
    createAsStaff("/places", {
      name: "Çeşme",
      category: "historic",
      description: "Çarşıdaki taş çeşme.",
      lat: 40.147,
      lng: 26.403,
    }),
  ],
  [
    /\/bus-notices\/\{id\}/,
    createAsStaff("/bus-notices", { ...POST, firstDay: "2026-03-17", lastDay: "2026-03-18" }),
  ],
]

/** Creates the resource that a route's `{id}` refers to, as `{ id, owner }`. Otherwise `id` is random. */
export const createResource = async (server, routeName) => {
  const [, create] = RESOURCE_FACTORIES.find(([pattern]) => pattern.test(routeName)) ?? []
  const { id, owner } = create ? await create(server) : { id: randomUUID() }
  if (!id) throw new Error(`The resource factory for "${routeName}" returned no id`)
  return { id, owner }
}
