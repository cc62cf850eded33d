import { OpenAPIHono, type RouteConfig } from "@hono/zod-openapi"
import { errorReplySchema } from "@meydan/contracts"
import { z } from "zod"
import manifest from "../../package.json" with { type: "json" }
import type { Access, Endpoint } from "./endpoint.ts"

type RequestConfig = NonNullable<RouteConfig["request"]>

const uploadSchema = z.object({ file: z.string().meta({ format: "binary" }) })

const securityOf = (access: Access): RouteConfig["security"] => {
  if (access === "public") return []
  return access === "anyone" ? [{}, { bearer: [] }] : [{ bearer: [] }]
}

const bodyOf = ({ body, upload }: Endpoint): RequestConfig["body"] => {
  if (upload) return { content: { "multipart/form-data": { schema: uploadSchema } } }
  return body && { content: { "application/json": { schema: body } } }
}

const successOf = ({ reply, produces, status = 200 }: Endpoint): RouteConfig["responses"] => {
  if (!reply && !produces) return { 204: { description: "Done" } }
  const content = { [produces ?? "application/json"]: { schema: reply ?? z.string() } }
  return { [status]: { description: "Success", content } }
}

export const openApiDocument = (endpoints: Endpoint[]): object => {
  const describer = new OpenAPIHono()
  const registry = describer.openAPIRegistry
  registry.registerComponent("securitySchemes", "bearer", { type: "http", scheme: "bearer" })
  for (const spec of endpoints) {
    const { method, path, summary, access, params, query, headers } = spec
    registry.registerPath({
      method,
      path,
      summary,
      "x-access": access,
      security: securityOf(access),
      request: { params, query, headers, body: bodyOf(spec) } as RequestConfig,
      responses: {
        ...successOf(spec),
        default: {
          description: "A refusal, in the caller's language",
          content: { "application/json": { schema: errorReplySchema } },
        },
      },
    })
  }
  return describer.getOpenAPI31Document({
    openapi: "3.1.0",
    info: { title: "Meydan", version: manifest.version },
  })
}
