/** Makes staff-written or imported text render literally, on one line. */
export const escapeMarkdown = (text: string): string =>
  text
    .replace(/\s+/g, " ")
    .trim()
    .replace(/[\\`*_[\]<>~|]|&(?=#?\w+;)/g, "\\$&")
    .replace(/^[#+=-]/, "\\$&")
    .replace(/^(\d+)([.)])(?= |$)/, "$1\\$2")

/** A link to a screen of the app. `path` must already be URL-encoded, except for parentheses. */
export const formatAppLink = (label: string, path: string): string =>
  `[${escapeMarkdown(label)}](meydan://${path.replaceAll("(", "%28").replaceAll(")", "%29")})`

export const formatList = (items: string[]): string => items.map((item) => `- ${item}`).join("\n")

/** Skips absent paragraphs. */
export const joinParagraphs = (...paragraphs: (string | false | null | undefined)[]): string =>
  paragraphs.filter(Boolean).join("\n\n")

const APP_LINK = /(?<!\\)\[(?:\\.|[^\\[\]])+\]\(meydan:\/\/[^\s)]+\)/g

/** The distinct `[label](meydan://…)` links of `markdown`, without escaped look-alikes. */
export const extractAppLinks = (markdown: string): string[] => [
  ...new Set(markdown.match(APP_LINK)),
]
