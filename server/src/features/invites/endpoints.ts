import { invitationSchema } from "@meydan/contracts"
import { z } from "zod"
import { endpoint } from "../../http/endpoint.ts"
import { invitePage } from "./page.ts"
import { readInvitation } from "./read.ts"

export const endpoints = [
  endpoint(
    {
      method: "get",
      path: "/invite",
      summary: "The caller's invite code and link, and how many invites were paid",
      access: "signedIn",
      reply: invitationSchema,
    },
    ({ deps, caller }) => readInvitation(deps, caller),
  ),
  endpoint(
    {
      method: "get",
      path: "/invite/{code}",
      summary: "The page that a shared invite opens",
      access: "public",
      params: z.object({ code: z.string().max(40) }),
      produces: "text/html",
    },
    ({ deps, c, language, params }) => invitePage(deps, c, language, params.code),
  ),
]
