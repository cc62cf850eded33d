import { randomUUID } from "node:crypto"
import sharp from "sharp"

export const plainPicture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: "#2a7f9e" } })

export const sendFile = (user, bytes) => {
  const form = new FormData()
  form.append("file", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg")
  return user.post("/media", form)
}

/** Uploads a small photo and gives its id. */
export const uploadPhoto = async (user) =>
  (await sendFile(user, await plainPicture().jpeg().toBuffer())).body.id

export const requestBody = async (user, fields = {}) => ({
  kind: "problem",
  category: "lighting",
  title: "Sokak lambası yanmıyor",
  description: "Köşedeki lamba üç akşamdır yanmıyor.",
  lat: 40.1467,
  lng: 26.4086,
  photoIds: fields.photoIds ?? [await uploadPhoto(user)],
  ...fields,
})

/** Sends a request with a new photo, and gives the reply. */
export const sendRequest = async (user, fields = {}, key = randomUUID()) =>
  user.post("/requests", await requestBody(user, fields), { "Idempotency-Key": key })

export const fileRequest = async (user, fields) => (await sendRequest(user, fields)).body

/** Takes a request through each status in turn, and gives it as it ends up. */
export const moveRequest = async (staff, request, ...statuses) => {
  for (const toStatus of statuses) {
    const reply = await staff.post(`/requests/${request.id}/updates`, {
      toStatus,
      message: "Tamam",
    })
    if (reply.status !== 201) throw new Error(reply.body.error.message)
    request = reply.body
  }
  return request
}
