const PERSONAL: [pattern: RegExp, name: string][] = [
  [/\b(https?|smtps?|postgres(ql)?|meydan|tel):\S+/g, "[url]"],
  [/[\w.+-]{1,64}@[\w-]+(\.[\w-]+)+/g, "[e-mail]"],
  [/[\w-]{32,}(\.[\w-]+)*/g, "[token]"],
  [/\d[\d .()-]{4,}\d/g, "[number]"],
  [/\b(AB|[AB0O]) ?(Rh)?[+-](?!\w)/g, "[blood group]"],
  [/: ".*"/g, ": [value]"],
]

/** Libraries quote their input in error messages. Logs and crash reports must hold none of it. */
export const scrub = (text: string): string =>
  PERSONAL.reduce((clean, [pattern, name]) => clean.replace(pattern, name), text)
