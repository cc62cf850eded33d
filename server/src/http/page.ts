import type { Language } from "@meydan/contracts"
import { html, raw } from "hono/html"
import type { HttpContext } from "./endpoint.ts"

const STYLE = `
  body { margin: 0; color: #000; font: 16px/1.5 Montserrat, system-ui, sans-serif }
  main { max-width: 420px; margin: 0 auto; padding: 32px 24px; overflow-wrap: anywhere }
  header { color: #c00; font-size: 22px; font-weight: 700; margin-bottom: 32px }
  h1 { font-size: 22px; line-height: 28px }
  .muted { color: #66667a; font-size: 14px }
  .figure { padding: 20px; border-radius: 12px; background: #fff2f2; color: #c00;
    font-size: 36px; font-weight: 700; letter-spacing: 2px; text-align: center }
  .button { display: block; box-sizing: border-box; width: 100%; margin-top: 24px; padding: 14px;
    border: 0; border-radius: 10px; background: #c00; color: #fff; font: inherit;
    font-weight: 600; text-align: center; text-decoration: none }`

type PublicPage = {
  language: Language
  title: string
  /** What chat apps show under the link. */
  description: string
  /** Built with Hono's `html` tag, which escapes what is put into it. */
  content: ReturnType<typeof html>
}

/** A small page for links that people open outside the app. It runs no script. */
export const publicPage = (
  c: HttpContext,
  { language, title, description, content }: PublicPage,
  status: 200 | 404 = 200,
): Response | Promise<Response> =>
  c.html(
    html`<!doctype html>
      <html lang="${language}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <meta name="robots" content="noindex" />
          <meta property="og:site_name" content="Meydan" />
          <meta property="og:title" content="${title}" />
          <meta property="og:description" content="${description}" />
          <title>${title}</title>
          <style>
            ${raw(STYLE)}
          </style>
        </head>
        <body>
          <main>
            <header>meydan</header>
            <h1>${title}</h1>
            ${content}
          </main>
        </body>
      </html>`,
    status,
    {
      "Cache-Control": "no-store",
      "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'",
      "Referrer-Policy": "no-referrer",
    },
  )
