import { languageSchema, type Verification } from "@meydan/contracts"
import { accountApi } from "services/api/account"
import type { PushMessage, PushService } from "services/PushService"
import { type Core, createCore } from "store"
import { signedOut } from "store/session/slice"
import { languageChosen, onboardingFinished } from "store/settings/slice"
import { localPush } from "../phone/localPush"
import { apiUrl, pageOptions } from "./address"
import { browserDevice } from "./device"
import { type Surroundings, surroundings } from "./surroundings"

/** How the panel and the browser tests act on the phone, as `window.phone`. */
export type PhoneControls = Surroundings & {
  signInAs: (login: string) => Promise<void>
  tapPush: (message: PushMessage) => void
  /** Completes the writes that redux-persist has queued. */
  flushStorage: () => Promise<unknown>
}

declare global {
  interface Window {
    phone?: PhoneControls
  }
}

export const startPhone = async (): Promise<Core> => {
  const push = localPush(browserDevice)
  const register: PushService["register"] = async () =>
    surroundings.conditions().pushPermission === "granted" ? push.register() : null
  const core = createCore({ ...browserDevice, push: { ...push, register } })
  const { store, persistor } = core
  await new Promise<void>((resolve) =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  )

  const signInAs = async (login: string): Promise<void> => {
    const response = await fetch(`${apiUrl}/dev/codes/${login}`, { method: "PUT" })
    const verification = (await response.json()) as Verification
    if (store.getState().session.user) store.dispatch(signedOut())
    await store.dispatch(accountApi.endpoints.verifyCode.initiate(verification)).unwrap()
    store.dispatch(onboardingFinished())
  }

  const language = languageSchema.safeParse(pageOptions.get("lang")).data
  if (language) {
    store.dispatch(languageChosen(language))
    store.dispatch(onboardingFinished())
  }
  const login = pageOptions.get("as")
  if (login) await signInAs(login)
  const link = pageOptions.get("open")
  if (link) surroundings.open(link)
  // A reload is then a plain restart of the app.
  history.replaceState(null, "", pageOptions.has("api") ? `?api=${apiUrl}` : "/")

  window.phone = {
    ...surroundings,
    signInAs,
    tapPush: push.tap,
    flushStorage: () => persistor.flush(),
  }
  return core
}
