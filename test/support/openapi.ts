import { randomUUID } from "node:crypto"

/** The routes of the server's OpenAPI document, keyed by names such as `GET /requests/{id}`. */
export const fetchRoutes = async (server) => {
  const { paths } = (await server.guest().get("/openapi.json")).body
  const routes = {}
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      routes[`${method.toUpperCase()} ${path}`] = {
        method: method.toUpperCase(),
        path,
        access: operation["x-access"],
        parameters: operation.parameters ?? [],
        bodySchema: operation.requestBody?.content["application/json"]?.schema,
      }
    }
  }
  return routes
}

/** Valid values for fields whose constraints JSON Schema does not express. */
const EXAMPLES_BY_FIELD = {
  address: "someone@example.org",
  bloodGroup: "A+",
  code: "123456",
  contactPhone: "0532 123 45 67",
  endsAt: "2026-03-19T12:00:00Z",
  from: "40.15,26.402",
  lat: 40.147,
  lng: 26.403,
  month: "2026-03",
  phone: "0286 217 00 00",
  to: "40.14,26.41",
}

const EXAMPLES_BY_FORMAT = {
  uuid: "00000000-0000-4000-8000-000000000000",
  date: "2026-03-18",
  "date-time": "2026-03-18T12:00:00Z",
}

/** The first alternative of a union, or the schema itself. */
export const resolveUnion = (schema) => {
  const alternative = schema.anyOf?.[0] ?? schema.oneOf?.[0] ?? schema.allOf?.[0]
  return alternative ? resolveUnion(alternative) : schema
}

/** A value that `schema` accepts, with required fields only. `overrides` are keyed by field name. */
export const buildExample = (unresolvedSchema, fieldName, overrides = {}) => {
  if (fieldName in overrides) return overrides[fieldName]
  const schema = resolveUnion(unresolvedSchema)
  if (schema.enum) return schema.enum[0]
  if ("const" in schema) return schema.const
  if (fieldName in EXAMPLES_BY_FIELD && schema.format !== "date")
    return EXAMPLES_BY_FIELD[fieldName]
  switch ([schema.type].flat()[0]) {
    case "object":
      return Object.fromEntries(
        (schema.required ?? []).map((name) => [
          name,
          buildExample(schema.properties[name], name, overrides),
        ]),
      )
    case "array":
      return Array.from({ length: schema.minItems ?? 0 }, () => buildExample(schema.items))
    case "integer":
    case "number":
      return Math.min(schema.maximum ?? 1, Math.max(schema.minimum ?? 1, 1))
    case "boolean":
      return true
    default:
      return EXAMPLES_BY_FORMAT[schema.format] ?? "x".repeat(schema.minLength || 1)
  }
}

/** A valid request for `route`, as `{ parameters, body }`. */
export const buildExampleRequest = (route, overrides = {}) => {
  const values = { "idempotency-key": randomUUID(), ...overrides }
  const requiredParameters = route.parameters.filter(({ required }) => required)
  return {
    parameters: Object.fromEntries(
      requiredParameters.map(({ name, schema }) => [name, buildExample(schema, name, values)]),
    ),
    body: route.bodySchema && buildExample(route.bodySchema, undefined, values),
  }
}

/** Sends `body` as JSON, or `rawBody` unchanged. */
export const callRoute = async (server, client, route, { parameters, body, rawBody }) => {
  const getParameters = (location) =>
    Object.fromEntries(
      route.parameters
        .filter((parameter) => parameter.in === location && parameter.name in parameters)
        .map(({ name }) => [name, String(parameters[name])]),
    )
  const pathParameters = getParameters("path")
  const path = route.path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(pathParameters[name]),
  )
  const query = new URLSearchParams(getParameters("query"))
  const headers = new Headers({ "Content-Type": "application/json", ...(await client.headers()) })
  for (const [name, value] of Object.entries(getParameters("header"))) {
    headers.set(name, encodeURIComponent(value))
  }
  const response = await fetch(`${server.url}${path}?${query}`, {
    method: route.method,
    headers,
    body: rawBody ?? JSON.stringify(body),
  })
  return { status: response.status, text: await response.text() }
}
