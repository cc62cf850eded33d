import {
  eventContentSchema,
  idParamsSchema,
  languageSchema,
  newsContentSchema,
  newsItemSchema,
  type Post,
  POST_PATHS,
  type PostContent,
  type PostType,
  townEventSchema,
} from "@meydan/contracts"
import { z } from "zod"
import { type Endpoint, endpoint } from "../../../http/endpoint.ts"
import { calendarFile } from "./calendar.ts"
import { publishPost, removePost, revisePost } from "./edit.ts"
import { readEvent, readPost } from "./read.ts"

const endpointsFor = (
  type: PostType,
  noun: string,
  { body, reply }: { body: z.ZodType<PostContent>; reply: z.ZodType<Post> },
): Endpoint[] => {
  const path = POST_PATHS[type]
  const one = { path: `${path}/{id}`, params: idParamsSchema }
  return [
    endpoint(
      { method: "get", ...one, summary: `Read ${noun}`, access: "public", reply },
      ({ deps, params }) => readPost(deps, { type, ...params }),
    ),
    endpoint(
      {
        method: "post",
        path,
        summary: `Publish ${noun}`,
        access: "staff",
        body,
        reply,
        status: 201,
      },
      ({ deps, caller, body }) => publishPost(deps, caller, type, body),
    ),
    endpoint(
      { method: "put", ...one, summary: `Edit ${noun}`, access: "staff", body, reply },
      ({ deps, caller, params, body }) => revisePost(deps, caller, { type, ...params }, body),
    ),
    endpoint(
      { method: "delete", ...one, summary: `Delete ${noun}`, access: "staff" },
      ({ deps, caller, params }) => removePost(deps, caller, { type, ...params }),
    ),
  ]
}

export const postEndpoints = [
  ...endpointsFor("news", "a news item", { body: newsContentSchema, reply: newsItemSchema }),
  ...endpointsFor("event", "an event", { body: eventContentSchema, reply: townEventSchema }),
  endpoint(
    {
      method: "get",
      path: `${POST_PATHS.event}/{id}/calendar.ics`,
      summary: "An event, as a file that calendars take",
      access: "public",
      params: idParamsSchema,
      // The link opens outside the app, where Accept-Language is the phone's and not the app's.
      query: z.object({ language: languageSchema.optional() }),
      produces: "text/calendar",
    },
    async ({ deps, params, query, language, c }) =>
      c.body(calendarFile(await readEvent(deps, params.id), query.language ?? language), 200, {
        "Content-Type": "text/calendar; charset=utf-8",
        "Cache-Control": "no-cache",
      }),
  ),
]
