import { pgTable, text } from "drizzle-orm/pg-core"

/**
 * A keyed hash of each mailbox and number that has signed in, linked to no account. It is kept for
 * good, so that deleting an account and joining again earns no second invite.
 */
export const knownMailboxes = pgTable("known_mailboxes", {
  hash: text().primaryKey(),
})
