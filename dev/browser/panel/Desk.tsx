import { type ReactElement, useCallback, useEffect, useRef, useState } from "react"
import { type PanelState, TEST_LOGINS } from "../../panel-protocol.ts"
import { apiUrl } from "../address"
import type { PhoneControls } from "../phone"
import Messages from "./Messages"
import Switches from "./Switches"

const REFRESH_EVERY = 1000

/** The app at phone size, and beside it the panel that plays the outside world. */
const Desk = (): ReactElement => {
  const frame = useRef<HTMLIFrameElement>(null)
  const [{ phone, server }, setSeen] = useState<{ phone?: PhoneControls; server?: PanelState }>({})

  const refresh = useCallback(async (): Promise<void> => {
    const response = await fetch(`${apiUrl}/dev/state`).catch(() => undefined)
    const state = (await response?.json()) as PanelState | undefined
    setSeen({ phone: frame.current?.contentWindow?.phone, server: state })
  }, [])

  useEffect(() => {
    const timer = setInterval(() => void refresh(), REFRESH_EVERY)
    return () => clearInterval(timer)
  }, [refresh])

  return (
    <div className="desk" lang="en">
      <iframe ref={frame} title="Meydan" src={`/?phone&${location.search.slice(1)}`} />
      <aside>
        {phone && server && (
          <>
            <section>
              <h2>Sign in as</h2>
              {TEST_LOGINS.map((login) => (
                <button key={login} onClick={() => void phone.signInAs(login)}>
                  {login}
                </button>
              ))}
            </section>
            <Switches phone={phone} server={server} onChange={() => void refresh()} />
            <Messages phone={phone} sent={server.sent} />
          </>
        )}
      </aside>
    </div>
  )
}

export default Desk
