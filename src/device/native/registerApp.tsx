import App from "App"
import type { Device } from "device/Device"
import { registerRootComponent } from "expo"
import { type ReactElement, Suspense, use, useEffect } from "react"
import type { PushService } from "services/PushService"
import { type Core, createCore } from "store"
import { reportCrash, startCrashReporting } from "./crashReports"
import { createNativeDevice } from "./createNativeDevice"
import { loadLaunchLink, startLinkListeners } from "./links"
import { settings } from "./settings"

type Options = { createPushService?: (device: Device) => PushService }

/** Starts the app on a phone. Call it once, synchronously, from the entry point. */
export const registerApp = ({ createPushService }: Options = {}): void => {
  startCrashReporting(settings.sentryDsn)
  startLinkListeners()

  const loadCore = async (): Promise<Core> => {
    const device = await createNativeDevice()
    return createCore({ ...device, push: createPushService?.(device) })
  }

  // Loaded at the first render, because Android also runs this bundle with no activity to deliver
  // notification events. Loaded once, because a recreated activity mounts the root again.
  let corePromise: Promise<Core> | undefined
  const LoadedApp = (): ReactElement => {
    corePromise ??= loadCore()
    return <App core={use(corePromise)} />
  }

  const Root = (): ReactElement => {
    useEffect(() => void loadLaunchLink().catch(reportCrash), [])
    return (
      <Suspense>
        <LoadedApp />
      </Suspense>
    )
  }

  registerRootComponent(Root)
}
