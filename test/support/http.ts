/**
 * `get(path, headers)` and `post(path, body, headers)` and so on, each giving
 * `{ status, headers, body }`. `body` is parsed JSON, text, or a Buffer for a picture.
 */
export const httpClient = (baseUrl, commonHeaders = () => ({})) => {
  const call = async (method, path, body, headers) => {
    const json = body !== undefined && !(body instanceof FormData)
    const response = await fetch(baseUrl + path, {
      method,
      body: json ? JSON.stringify(body) : body,
      headers: {
        "Accept-Language": "en",
        ...(json && { "Content-Type": "application/json" }),
        ...(await commonHeaders()),
        ...headers,
      },
    })
    const type = response.headers.get("Content-Type") ?? ""
    const bytes = Buffer.from(await response.arrayBuffer())
    const content = type.startsWith("image/") ? bytes : bytes.toString()
    return {
      status: response.status,
      headers: response.headers,
      body: type.includes("json") && bytes.length > 0 ? JSON.parse(content) : content,
    }
  }
  return {
    call,
    headers: commonHeaders,
    /** The same caller, at another server. */
    at: (otherUrl) => httpClient(otherUrl, commonHeaders),
    get: (path, headers) => call("GET", path, undefined, headers),
    delete: (path, headers) => call("DELETE", path, undefined, headers),
    post: (path, body, headers) => call("POST", path, body, headers),
    put: (path, body, headers) => call("PUT", path, body, headers),
    patch: (path, body, headers) => call("PATCH", path, body, headers),
  }
}

/** Runs `call(index)` `count` times at once. */
export const inParallel = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)))

/** How many replies had each status: `{ 201: 1, 409: 19 }`. */
export const statusCounts = (replies) => {
  const counts = {}
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1
  return counts
}
