import type { ReactElement } from "react"
import type { SentMessage } from "../../panel-protocol.ts"
import type { PhoneControls } from "../phone"

const SHOWN = 12

type EntryProps = { heading: string; text: string; onOpen?: () => void }

const Entry = ({ heading, text, onOpen }: EntryProps): ReactElement => (
  <article>
    <p>
      <strong>{heading}</strong>
      {`\n${text}`}
    </p>
    {onOpen && <button onClick={onOpen}>Tap</button>}
  </article>
)

const Messages = ({ phone, sent }: { phone: PhoneControls; sent: SentMessage[] }): ReactElement => (
  <>
    <section>
      <h2>Codes, mail and pushes sent</h2>
      {sent.length === 0 && <p>Nothing yet. Ask for a sign-in code and it appears here.</p>}
      {sent.slice(0, SHOWN).map(({ id, channel, to, title = "", text, link }) => (
        <Entry
          key={id}
          heading={`${channel} to ${to}`}
          text={`${title}\n${text}`.trim()}
          onOpen={link ? () => phone.tapPush({ title, body: text, link }) : undefined}
        />
      ))}
    </section>
    <section>
      <h2>Handed to the phone</h2>
      {phone.handovers.length === 0 && <p>Calls, shares, copies and reminders appear here.</p>}
      {phone.handovers.slice(0, SHOWN).map(({ kind, text, link }, index) => (
        <Entry
          key={index}
          heading={kind}
          text={text}
          onOpen={link ? () => phone.open(link) : undefined}
        />
      ))}
    </section>
  </>
)

export default Messages
