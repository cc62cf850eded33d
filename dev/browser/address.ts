declare const process: { env: { EXPO_PUBLIC_API_URL?: string } }

/** `api` names the server, `as` a test login, `lang` skips onboarding, and `open` is a link. */
export const pageOptions = new URLSearchParams(location.search)

export const apiUrl = pageOptions.get("api") ?? process.env.EXPO_PUBLIC_API_URL ?? ""
