import { pointSchema } from "@meydan/contracts"
import type { Permission } from "device/Device"
import type { ReactElement } from "react"
import type { PanelState } from "../../panel-protocol.ts"
import { apiUrl } from "../address"
import type { PhoneControls } from "../phone"
import type { Conditions } from "../surroundings"

type Props = { phone: PhoneControls; server: PanelState; onChange: () => void }

const Switches = ({ phone, server, onChange }: Props): ReactElement => {
  const { online, position, positionPermission } = phone.conditions()

  const change = (conditions: Partial<Conditions>): void => {
    phone.change(conditions)
    onChange()
  }
  const move = (typed: string): void => {
    const [lat, lng] = typed.split(",").map(parseFloat)
    change({ position: pointSchema.safeParse({ lat, lng }).data ?? null })
  }
  const cutFeed = (cut: boolean): void =>
    void fetch(`${apiUrl}/dev/bus-feed`, { method: "PUT", body: JSON.stringify({ cut }) }).then(
      onChange,
    )

  return (
    <section>
      <h2>Conditions</h2>
      <label>
        Position
        <input
          type="text"
          placeholder="lat, lng (empty: town centre)"
          defaultValue={position ? `${position.lat}, ${position.lng}` : ""}
          onChange={({ target }) => move(target.value)}
        />
      </label>
      <label>
        Location permission
        <select
          value={positionPermission}
          onChange={({ target }) => change({ positionPermission: target.value as Permission })}
        >
          <option>granted</option>
          <option>denied</option>
          <option>blocked</option>
        </select>
      </label>
      <label>
        <input
          type="checkbox"
          defaultChecked={!online}
          onChange={({ target }) => change({ online: !target.checked })}
        />
        Cut the network
      </label>
      <label>
        <input
          type="checkbox"
          defaultChecked={server.busFeedCut}
          onChange={({ target }) => cutFeed(target.checked)}
        />
        Cut the bus feed
      </label>
    </section>
  )
}

export default Switches
