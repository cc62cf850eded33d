import { describeError, INVITE_POINTS, INVITES_PER_USER } from "@meydan/contracts"
import { eq } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { AppError, found } from "../../core/errors.ts"
import { keyedHash } from "../../core/secrets.ts"
import type { Transaction } from "../../db/connect.ts"
import { type UserRow, users } from "../../db/schema/accounts.ts"
import { knownMailboxes } from "../../db/schema/invites.ts"
import type { Address } from "../accounts/index.ts"
import { notify } from "../notifications/index.ts"
import { awardPoints, holdBalances, JOINED_BY_INVITE } from "../points/index.ts"
import { findInviter, invitesPaidTo } from "./read.ts"
import { mailboxOf } from "./rules.ts"

/** True only the first time that a mailbox is seen. */
const rememberMailbox = async (deps: Deps, tx: Transaction, address: Address): Promise<boolean> => {
  const added = await tx
    .insert(knownMailboxes)
    .values({ hash: keyedHash(deps, "mailbox", mailboxOf(address.value)) })
    .onConflictDoNothing()
    .returning()
  return added.length > 0
}

/** False if the inviter has no invite left, or has just deleted their account. */
const payInviter = async (deps: Deps, tx: Transaction, inviterId: string): Promise<boolean> => {
  const [inviter] = await holdBalances(tx, [inviterId])
  const number = (await invitesPaidTo(tx, inviterId)) + 1
  if (!inviter || number > INVITES_PER_USER) return false
  await awardPoints(deps, tx, {
    userId: inviterId,
    amount: INVITE_POINTS,
    reason: "invite",
    cause: `friend:${number}`,
    label: { tr: "Arkadaşınız katıldı", en: "A friend joined" },
  })
  await notify(deps, tx, {
    to: inviterId,
    kind: "reward",
    title: { tr: "Bir arkadaşınız katıldı", en: "A friend has joined" },
    body: {
      tr: `Davetiniz ikinize de ${INVITE_POINTS} puan kazandırdı.`,
      en: `Your invite earned each of you ${INVITE_POINTS} points.`,
    },
    link: "invite",
  })
  return true
}

type SignIn = { user: UserRow; created: boolean; address: Address; inviteCode?: string }

/**
 * Runs at every sign-in, and pays both sides if a newcomer brought a code. Returns the user as they
 * then are. It throws at a mistyped code, which undoes the sign-in and so keeps the one-time code.
 */
export const acceptInvite = async (
  deps: Deps,
  tx: Transaction,
  { user, created, address, inviteCode }: SignIn,
): Promise<UserRow> => {
  const newMailbox = await rememberMailbox(deps, tx, address)
  if (!created || !inviteCode) return user

  const inviter = await findInviter(tx, inviteCode)
  if (!inviter) {
    const fields = { inviteCode: describeError("unknown_invite_code", user.language) }
    throw new AppError("unknown_invite_code", { fields })
  }
  if (!newMailbox || inviter.id === user.id) return user
  if (!(await payInviter(deps, tx, inviter.id))) return user

  await awardPoints(deps, tx, {
    userId: user.id,
    amount: INVITE_POINTS,
    reason: "invite",
    cause: JOINED_BY_INVITE,
    label: { tr: "Hoş geldiniz", en: "Welcome" },
  })
  return found(
    await tx.update(users).set({ invitedBy: inviter.id }).where(eq(users.id, user.id)).returning(),
  )
}
