import { after, MINUTE, SIGN_IN_CODE_LENGTH } from "@meydan/contracts"
import { and, eq, gt, lte, sql } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { keyedHash, randomDigits } from "../../core/secrets.ts"
import type { Transaction } from "../../db/connect.ts"
import { takeTurn } from "../../db/locks.ts"
import { signInCodes } from "../../db/schema/accounts.ts"
import type { Address } from "../accounts/index.ts"

export const CODE_MINUTES = 10
const WRONG_TRIES_ALLOWED = 5

export const hashAddress = (deps: Deps, address: Address): string =>
  keyedHash(deps, "address", address.value)

const hashCode = (deps: Deps, address: Address, code: string): string =>
  keyedHash(deps, "code", `${address.value}:${code}`)

export const issueCode = async (deps: Deps, tx: Transaction, address: Address): Promise<string> => {
  const code = randomDigits(SIGN_IN_CODE_LENGTH)
  await tx.insert(signInCodes).values({
    addressHash: hashAddress(deps, address),
    codeHash: hashCode(deps, address, code),
    expiresAt: after(deps.clock.now(), CODE_MINUTES * MINUTE),
  })
  return code
}

/** Removes a code that could not be sent. False if someone has already made a guess at it. */
export const withdrawCode = async (
  deps: Deps,
  address: Address,
  code: string,
): Promise<boolean> => {
  const [removed] = await deps.db
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.addressHash, hashAddress(deps, address)),
        eq(signInCodes.codeHash, hashCode(deps, address, code)),
      ),
    )
    .returning()
  return removed?.wrongTries === 0
}

/** A right code, or the fifth wrong one, ends all of the address's codes. */
export const spendCode = async (
  deps: Deps,
  tx: Transaction,
  address: Address,
  code: string,
): Promise<boolean> => {
  const addressHash = hashAddress(deps, address)
  const ofAddress = eq(signInCodes.addressHash, addressHash)
  await takeTurn(tx, `sign-in:${addressHash}`)
  const live = await tx
    .update(signInCodes)
    .set({ wrongTries: sql`${signInCodes.wrongTries} + 1` })
    .where(and(ofAddress, gt(signInCodes.expiresAt, deps.clock.now())))
    .returning()
  const codeHash = hashCode(deps, address, code)
  const right = live.some((row) => row.codeHash === codeHash)
  if (right || live.some((row) => row.wrongTries >= WRONG_TRIES_ALLOWED)) {
    await tx.delete(signInCodes).where(ofAddress)
  }
  return right
}

export const clearExpiredCodes = async ({ db, clock }: Deps): Promise<void> => {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()))
}
