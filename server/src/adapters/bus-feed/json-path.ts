type JsonObject = Record<string, unknown>

/** True for arrays too, so that a path segment can be an index. */
export const isObject = (value: unknown): value is JsonObject =>
  typeof value === "object" && value !== null

/** Returns undefined if `text` is not valid JSON. */
export const parseJson = (text: string): unknown => {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

/** Vehicles that are grouped by line inherit the group's fields, such as the line's name. */
const findGroupEntries = (group: unknown, path: string[]): unknown[] =>
  (findEntries(group, path) ?? []).map((entry) =>
    isObject(group) && !Array.isArray(group) && isObject(entry) ? { ...group, ...entry } : entry,
  )

/**
 * Returns the members of the list at `path`, or undefined if there is no list there. A `*` segment
 * matches every member. A string is parsed as JSON, because ASP.NET services return `{"d": "[…]"}`.
 */
export const findEntries = (value: unknown, path: string[]): unknown[] | undefined => {
  const [segment, ...remainingPath] = path
  const node = typeof value === "string" ? parseJson(value) : value
  if (node === null && segment === undefined) return []
  if (!isObject(node)) return undefined
  if (segment === undefined) return Object.values(node)
  if (segment !== "*") return findEntries(node[segment], remainingPath)
  return Object.values(node).flatMap((group) => findGroupEntries(group, remainingPath))
}

/** Returns the trimmed string or number at `path`, or undefined if it is missing or blank. */
export const getText = (entry: unknown, path: string[] | undefined): string | undefined => {
  const value = path?.reduce((node, segment) => (isObject(node) ? node[segment] : undefined), entry)
  if (typeof value !== "string" && typeof value !== "number") return undefined
  return String(value).trim() || undefined
}

/** Accepts a decimal comma. Returns NaN if the value is missing or not numeric. */
export const getNumber = (entry: unknown, path: string[] | undefined): number =>
  Number(getText(entry, path)?.replace(",", "."))
