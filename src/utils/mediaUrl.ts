export type MediaSize = "thumbnail" | "full"

export const mediaUrl = (apiUrl: string, id: string, size: MediaSize): string =>
  `${apiUrl}/media/${id}?size=${size}`
