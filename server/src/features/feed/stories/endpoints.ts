import { idParamsSchema, storyContentSchema, storySchema } from "@meydan/contracts"
import { z } from "zod"
import { endpoint } from "../../../http/endpoint.ts"
import { publishStory, removeStory, reviseStory } from "./edit.ts"
import { listStories } from "./list.ts"

export const storyEndpoints = [
  endpoint(
    {
      method: "get",
      path: "/stories",
      summary: "The stories that have not expired, newest first",
      access: "public",
      reply: z.array(storySchema),
    },
    ({ deps }) => listStories(deps),
  ),
  endpoint(
    {
      method: "post",
      path: "/stories",
      summary: "Publish a story",
      access: "staff",
      body: storyContentSchema,
      reply: storySchema,
      status: 201,
    },
    ({ deps, caller, body }) => publishStory(deps, caller, body),
  ),
  endpoint(
    {
      method: "put",
      path: "/stories/{id}",
      summary: "Edit a story",
      access: "staff",
      params: idParamsSchema,
      body: storyContentSchema,
      reply: storySchema,
    },
    ({ deps, caller, params, body }) => reviseStory(deps, caller, params.id, body),
  ),
  endpoint(
    {
      method: "delete",
      path: "/stories/{id}",
      summary: "Delete a story",
      access: "staff",
      params: idParamsSchema,
    },
    ({ deps, caller, params }) => removeStory(deps, caller, params.id),
  ),
]
