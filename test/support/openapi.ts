import { keepSampleCurrent } from "../../dev/sample/index.ts"
import { addressOf } from "../../dev/sample/people.ts"

export const sampleLogin = (server, name) => server.user({ address: addressOf(name).value })

export const seedSample = async (server) => {
  const stopRenewing = await keepSampleCurrent(server.deps)
  await stopRenewing()
}

/** Every route in the server's OpenAPI document, named like `GET /requests/{id}`. */
export const documentedRoutes = async (server) => {
  const { paths } = (await server.guest().get("/openapi.json")).body
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      access: operation["x-access"],
      parameters: operation.parameters ?? [],
      body: operation.requestBody?.content["application/json"]?.schema,
    })),
  )
}

const NO_SUCH_ID = "00000000-0000-4000-8000-000000000000"

/** Fields whose form a JSON schema does not tell. */
const BY_NAME = {
  address: "someone@example.org",
  bloodGroup: "A+",
  code: "123456",
  contactPhone: "0532 123 45 67",
  phone: "0286 217 00 00",
  from: "40.15,26.402",
  to: "40.14,26.41",
  lat: 40.147,
  lng: 26.403,
  month: "2026-03",
  endsAt: "2026-03-19T12:00:00Z",
  cursor: undefined,
}

const BY_FORMAT = { uuid: NO_SUCH_ID, date: "2026-03-18", "date-time": "2026-03-18T12:00:00Z" }

/** A value that the schema accepts, with only its required fields. */
export const exampleOf = (schema, name) => {
  const choice = schema.anyOf?.[0] ?? schema.oneOf?.[0] ?? schema.allOf?.[0]
  if (choice) return exampleOf(choice, name)
  if (schema.enum || "const" in schema) return schema.enum?.[0] ?? schema.const
  if (name in BY_NAME && schema.format !== "date") return BY_NAME[name]
  switch ([schema.type].flat()[0]) {
    case "object":
      return Object.fromEntries(
        (schema.required ?? []).map((field) => [field, exampleOf(schema.properties[field], field)]),
      )
    case "array":
      return Array.from({ length: schema.minItems ?? 0 }, () => exampleOf(schema.items))
    case "integer":
    case "number":
      return Math.min(schema.maximum ?? 1, Math.max(schema.minimum ?? 1, 1))
    case "boolean":
      return true
    default:
      return BY_FORMAT[schema.format] ?? "x".repeat(schema.minLength || 1)
  }
}

/** Sends a route a request that is valid but for `changes`: `{ parameters, text }`. */
export const callRoute = async (server, client, route, { parameters = {}, text } = {}) => {
  const valuesIn = (place) =>
    route.parameters
      .filter((it) => it.in === place && (it.required || it.name in parameters))
      .map(({ name, schema }) => [name, String(parameters[name] ?? exampleOf(schema, name))])
  const inPath = Object.fromEntries(valuesIn("path"))
  const path = route.path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(inPath[name]))
  const response = await fetch(`${server.url}${path}?${new URLSearchParams(valuesIn("query"))}`, {
    method: route.method,
    headers: {
      "Content-Type": "application/json",
      ...(await client.headers()),
      ...Object.fromEntries(valuesIn("header")),
    },
    body: text ?? (route.body && JSON.stringify(exampleOf(route.body))),
  })
  return { status: response.status, text: await response.text() }
}
