import type { MediaSize } from "@meydan/contracts"

export const mediaPath = (id: string, size: MediaSize): string => `/media/${id}?size=${size}`

export const mediaUrl = (apiUrl: string, id: string, size: MediaSize): string =>
  apiUrl + mediaPath(id, size)
