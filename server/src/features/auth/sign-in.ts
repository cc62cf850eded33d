import type { Language, SignedIn, Verification } from "@meydan/contracts"
import type { Deps } from "../../core/deps.ts"
import { AppError } from "../../core/errors.ts"
import { findOrCreateAccount, presentUser, requireAddress } from "../accounts/index.ts"
import { acceptInvite } from "../invites/index.ts"
import { spendCode } from "./codes.ts"
import { openSession } from "./sessions.ts"

export const signIn = async (
  deps: Deps,
  verification: Verification,
  language: Language,
): Promise<SignedIn> => {
  const address = requireAddress(verification.address, deps.town.country)
  const signedIn = await deps.db.transaction(async (tx) => {
    // A wrong try must be committed, so it is refused outside the transaction.
    if (!(await spendCode(deps, tx, address, verification.code))) return undefined
    const account = await findOrCreateAccount(tx, deps.clock.now(), address, language)
    const { inviteCode } = verification
    const user = await acceptInvite(deps, tx, { ...account, address, inviteCode })
    return { ...(await openSession(deps, tx, user.id)), user: presentUser(user) }
  })
  if (!signedIn) throw new AppError("wrong_code")
  return signedIn
}
