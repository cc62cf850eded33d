import { sql } from "drizzle-orm"
import { z } from "zod"
import { endpoint } from "../../http/endpoint.ts"

export const endpoints = [
  endpoint(
    {
      method: "get",
      path: "/health",
      summary: "200 while the server can reach its database, 503 otherwise",
      access: "public",
      reply: z.object({ status: z.literal("ok") }),
    },
    async ({ deps }) => {
      await deps.db.execute(sql`select 1`)
      return { status: "ok" as const }
    },
  ),
]
