import { randomUUID } from "node:crypto"
import { DAY } from "@meydan/contracts"
import { beforeEach, expect, it, vi } from "vitest"
import { accountApi } from "../../src/services/api/account"
import { createCore } from "../../src/store"
import { deliverDraft } from "../../src/store/drafts/deliver"
import { createEmptyDraft } from "../../src/store/drafts/draft"
import { selectOwnDrafts } from "../../src/store/drafts/selectors"
import { draftWritten } from "../../src/store/drafts/slice"
import { signedOut } from "../../src/store/session/slice"
import { plainPicture } from "../support/requests.ts"
import { suiteServer } from "../support/suite.ts"

vi.mock("expo-crypto", () => ({ randomUUID }))
vi.setConfig({ testTimeout: 60_000, hookTimeout: 60_000 })

const server = suiteServer()
let store, files, calls, failingCall

const signIn = async (address = `${randomUUID()}@example.org`) => {
  await server.guest().post("/auth/code", { address })
  const [code] = server.sent.find(({ to }) => to === address).text.match(/\d{6}/)
  await store.dispatch(accountApi.endpoints.verifyCode.initiate({ address, code })).unwrap()
  calls = []
}

const drafts = () => selectOwnDrafts(store.getState())
const deliver = ({ key }) => store.dispatch(deliverDraft({ key, onProgress: () => {} }))

const writeDraft = async () => {
  const photos = [randomUUID(), randomUUID()]
  for (const photo of photos) files.set(photo, await plainPicture().jpeg().toBuffer())
  const draft = createEmptyDraft(store.getState().session.user.id)
  const typed = { title: "Kırık bank", description: "Parktaki bank kırılmış.", category: "parks" }
  draft.form = { ...draft.form, ...typed, point: { lat: 40.15, lng: 26.41 }, photos }
  store.dispatch(draftWritten(draft))
  return draft
}

beforeEach(async () => {
  ;[files, calls, failingCall] = [new Map(), [], undefined]
  const core = createCore({
    apiUrl: server.url,
    storage: Object.assign(new Map(), { remove: Map.prototype.delete }),
    photos: {
      partOf: (photo) => new File([files.get(photo)], photo),
      discard: (photo) => files.delete(photo),
    },
  })
  store = core.store
  const { send } = core.services.client
  core.services.client.send = (config) =>
    calls.push(config.url) === failingCall ? Promise.reject(new Error("No signal")) : send(config)
  await signIn()
})

it("sends only what is missing on a retry, and then removes the photos' files", async () => {
  const draft = await writeDraft()
  failingCall = 2
  await expect(deliver(draft)).rejects.toThrow("No signal")
  expect(drafts()).toMatchObject([{ waiting: true }])

  expect((await deliver(draft)).photoIds).toHaveLength(2)
  expect(calls).toEqual(["/media", "/media", "/media", "/requests"])
  expect([drafts(), files.size]).toEqual([[], 0])
})

it("uploads again what the server has cleared", async () => {
  const draft = await writeDraft()
  failingCall = 2
  await expect(deliver(draft)).rejects.toThrow()
  server.clock.advance(8 * DAY)
  await server.runSchedules("clear-unused-pictures")

  expect((await deliver(draft)).photoIds).toHaveLength(2)
  expect(calls.slice(2)).toEqual(["/media", "/requests", "/media", "/requests"])
})

it("opens a draft for changes when the server refuses a photo", async () => {
  const draft = await writeDraft()
  files.set(draft.form.photos[1], "not a photo")
  await expect(deliver(draft)).rejects.toThrow("415")
  expect(drafts()).toMatchObject([{ waiting: false, form: draft.form }])
})

it("keeps a draft through an expired sign-in, for its owner alone", async () => {
  const { email, id } = store.getState().session.user
  const draft = await writeDraft()
  await server.query("delete from sessions where user_id = $1", [id])
  await expect(deliver(draft)).rejects.toThrow("401")

  await signIn()
  await expect(deliver(draft)).rejects.toThrow()
  expect([drafts(), calls]).toEqual([[], []])
  store.dispatch(signedOut())

  await signIn(email)
  expect(await deliver(draft)).toMatchObject({ title: "Kırık bank", userId: id })
})

it("removes a photo's file when the photo is taken out, and everything at sign-out", async () => {
  const draft = await writeDraft()
  const photos = draft.form.photos.slice(1)
  store.dispatch(draftWritten({ ...draft, form: { ...draft.form, photos } }))
  expect([...files.keys()]).toEqual(photos)

  store.dispatch(signedOut())
  expect([store.getState().drafts.all, files.size]).toEqual([[], 0])
})
