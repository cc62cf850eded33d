import { type MediaSize, MINUTE, type Uploaded } from "@meydan/contracts"
import type { KeptPhoto } from "device/Device"
import type { Services } from "services/context"
import { mediaPath } from "utils/mediaUrl"
import { api } from "./base"

/** A megabyte on a weak mobile connection takes far longer than other calls are given. */
const PHOTO_PATIENCE = 2 * MINUTE

/** Uploads a photo and gives its id. `onProgress` gets the share sent so far, from 0 to 1. */
export const uploadKeptPhoto = async (
  { client, device }: Services,
  photo: KeptPhoto,
  onProgress: (share: number) => void,
): Promise<string> => {
  const form = new FormData()
  form.append("file", device.photos.partOf(photo) as Blob)
  const { data } = await client.send<Uploaded>({
    method: "post",
    url: "/media",
    data: form,
    // Android refuses a form under the type that axios would otherwise give it.
    headers: { "Content-Type": "multipart/form-data" },
    timeout: PHOTO_PATIENCE,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  })
  return data.id
}

const dataUriOf = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader()
    reader.onload = () => resolve(reader.result as string)
    reader.onerror = () => reject(new Error("The picture could not be read"))
    reader.readAsDataURL(blob)
  })

const mediaApi = api.injectEndpoints({
  endpoints: (build) => ({
    /**
     * Through the client, an expired token is renewed, and the photo never reaches the phone's image
     * cache, where it would outlast a sign-out. A picture never changes, so it has no tag.
     */
    guardedPicture: build.query<string, { id: string; size: MediaSize }>({
      query: ({ id, size }) => ({
        url: mediaPath(id, size),
        responseType: "blob",
        timeout: PHOTO_PATIENCE,
      }),
      transformResponse: dataUriOf,
    }),
  }),
})

export const { useGuardedPictureQuery } = mediaApi
