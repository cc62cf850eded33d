import { UnreadableFeedError } from "../../ports/vehicle-feed.ts"

const MAX_MEGABYTES = 20

/** `fetch` refuses a login inside an address, so it goes as a header. */
const requestFor = (address: string): Request => {
  const url = new URL(address)
  if (!url.username) return new Request(url)
  const login = Buffer.from(decodeURIComponent(`${url.username}:${url.password}`))
  url.username = url.password = ""
  return new Request(url, { headers: { Authorization: `Basic ${login.toString("base64")}` } })
}

export const download = async (address: string, signal: AbortSignal): Promise<Buffer> => {
  const response = await fetch(requestFor(address), { signal })
  if (!response.ok) {
    await response.body?.cancel()
    throw new Error(`The feed answered with status ${response.status}`)
  }
  const chunks: Uint8Array[] = []
  let size = 0
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length
    if (size > MAX_MEGABYTES * 1024 ** 2) {
      throw new UnreadableFeedError(`The feed is larger than ${MAX_MEGABYTES} MB`)
    }
    chunks.push(chunk)
  }
  return Buffer.concat(chunks)
}
