import type { CivicRequest } from "@meydan/contracts"
import { uploadKeptPhoto } from "services/api/media"
import { type Failure, failureOf } from "services/failure"
import type { AppState, Thunk } from "store"
import { type Draft, requestFormSchema, requestOf } from "./draft"
import { selectOwnDraft } from "./selectors"
import { draftAdvanced, draftRemoved } from "./slice"

/** `onProgress` gets the share of the draft's photos that has been sent, from 0 to 1. */
export type Delivery = { key: string; onProgress: (share: number) => void }

const ABOUT_THE_CONTENT: Failure["code"][] = [
  "invalid_input",
  "unreadable_input",
  "not_a_picture",
  "too_large",
  "too_many_pixels",
]

/** Sending again cannot help: the owner has to change the draft. */
export const needsChanging = (error: unknown): boolean =>
  ABOUT_THE_CONTENT.includes(failureOf(error).code)

/** Read before every call, so that nothing goes out once its owner has deleted it or left. */
const currentDraft = (state: AppState, key: string): Draft => {
  const draft = selectOwnDraft(state, key)
  if (!draft) throw new Error("The draft is gone")
  return draft
}

const uploadMissing =
  ({ key, onProgress }: Delivery): Thunk<Promise<string[]>> =>
  async (dispatch, getState, services) => {
    const { photos } = currentDraft(getState(), key).form
    const ids: string[] = []
    const report = (share: number): void => onProgress((ids.length + share) / photos.length)
    for (const photo of photos) {
      const { uploaded } = currentDraft(getState(), key)
      report(0)
      const id = uploaded[photo] ?? (await uploadKeptPhoto(services, photo, report))
      dispatch(draftAdvanced({ key, uploaded: { ...uploaded, [photo]: id } }))
      ids.push(id)
    }
    onProgress(1)
    return ids
  }

const attempt =
  (delivery: Delivery): Thunk<Promise<CivicRequest>> =>
  async (dispatch, getState, { client }) => {
    const photos = await dispatch(uploadMissing(delivery))
    const { key, form } = currentDraft(getState(), delivery.key)
    const { data } = await client.send<CivicRequest>({
      method: "post",
      url: "/requests",
      headers: { "Idempotency-Key": key },
      data: requestOf(requestFormSchema.parse({ ...form, photos })),
    })
    return data
  }

/** The server clears uploads after a week. A draft that has outlived some sends those again. */
const attemptWithoutCleared =
  (delivery: Delivery, error: unknown): Thunk<Promise<CivicRequest>> =>
  (dispatch, getState) => {
    const { code, details } = failureOf(error)
    if (code !== "picture_unknown") throw error
    const cleared = details?.ids as string[]
    const { key, uploaded } = currentDraft(getState(), delivery.key)
    const kept = Object.entries(uploaded).filter(([, id]) => !cleared.includes(id))
    dispatch(draftAdvanced({ key, uploaded: Object.fromEntries(kept) }))
    return dispatch(attempt(delivery))
  }

/** Turns a draft into a request. If it fails, the draft stays and remembers how far it got. */
export const deliverDraft =
  (delivery: Delivery): Thunk<Promise<CivicRequest>> =>
  async (dispatch) => {
    const { key } = delivery
    dispatch(draftAdvanced({ key, waiting: true }))
    try {
      const request = await dispatch(attempt(delivery)).catch((error: unknown) =>
        dispatch(attemptWithoutCleared(delivery, error)),
      )
      dispatch(draftRemoved(key))
      return request
    } catch (error) {
      if (needsChanging(error)) dispatch(draftAdvanced({ key, waiting: false }))
      throw error
    }
  }
