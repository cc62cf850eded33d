import type { ListedRequest } from "@meydan/contracts"
import type { RequestRow } from "../../db/schema/requests.ts"

export const presentRequest = (row: RequestRow): ListedRequest => ({
  id: row.id,
  number: row.number,
  userId: row.userId,
  draftKey: row.draftKey,
  kind: row.kind,
  category: row.category,
  title: row.title,
  description: row.description,
  lat: row.lat,
  lng: row.lng,
  photoIds: row.photoIds,
  status: row.status,
  fixed: row.fixed,
  revision: row.revision,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
})
