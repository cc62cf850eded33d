const InboxBell = (): null => null

export default InboxBell
