import { type OutgoingHttpHeader, type OutgoingHttpHeaders, ServerResponse } from "node:http"

type ResponseHeaders = OutgoingHttpHeaders | OutgoingHttpHeader[]

/**
 * Adds `defaultHeaders` when the head is written. After any call to `setHeader`, Node copies every
 * header into a lookup table before serialising it, which is slow for small cached responses.
 */
export class ApiResponse extends ServerResponse {
  defaultHeaders: Record<string, string> = {}

  override writeHead(
    statusCode: number,
    messageOrHeaders?: string | ResponseHeaders,
    headers?: ResponseHeaders,
  ): this {
    if (typeof messageOrHeaders === "object" && !Array.isArray(messageOrHeaders)) {
      const rawHeaders: OutgoingHttpHeader[] = []
      for (const source of [this.defaultHeaders, messageOrHeaders]) {
        for (const name in source) rawHeaders.push(name, source[name] ?? "")
      }
      return super.writeHead(statusCode, rawHeaders)
    }
    this.setHeaders(new Map(Object.entries(this.defaultHeaders)))
    return typeof messageOrHeaders === "string"
      ? super.writeHead(statusCode, messageOrHeaders, headers)
      : super.writeHead(statusCode, messageOrHeaders ?? headers)
  }
}
