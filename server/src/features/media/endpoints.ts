import { idParamsSchema, mediaQuerySchema, uploadedSchema } from "@meydan/contracts"
import { AppError } from "../../core/errors.ts"
import { endpoint, type HttpContext } from "../../http/endpoint.ts"
import { readPicture } from "./read.ts"
import { requireUploadQuota, uploadPhoto } from "./upload.ts"

const MOST_FILE_BYTES = 20 * 1024 * 1024
const ROOM_FOR_FORM = 1024

const fileOf = async (c: HttpContext): Promise<File> => {
  const { file } = await c.req.parseBody().catch(() => {
    throw new AppError("unreadable_input")
  })
  if (!(file instanceof File)) throw new AppError("file_missing")
  return file
}

export const endpoints = [
  endpoint(
    {
      method: "post",
      path: "/media",
      summary: "Upload a photo, to attach within a week",
      access: "signedIn",
      upload: { maxBytes: MOST_FILE_BYTES + ROOM_FOR_FORM },
      reply: uploadedSchema,
      status: 201,
    },
    async ({ deps, caller, c }) => {
      await requireUploadQuota(deps, caller)
      return uploadPhoto(deps, caller, await fileOf(c))
    },
  ),
  endpoint(
    {
      method: "get",
      path: "/media/{id}",
      summary: "A picture. A request's photos are for its owner and staff only",
      access: "anyone",
      params: idParamsSchema,
      query: mediaQuerySchema,
      produces: "image/jpeg",
    },
    async ({ deps, caller, params, query, c }) => {
      const { bytes, isPublic } = await readPicture(deps, caller, params.id, query.size)
      return c.body(bytes, 200, {
        "Content-Type": "image/jpeg",
        "X-Content-Type-Options": "nosniff",
        "Cache-Control": isPublic ? "public, max-age=31536000, immutable" : "private, no-store",
      })
    },
  ),
]
