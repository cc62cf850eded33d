import { randomBytes } from "node:crypto"
import { after, DAY, MINUTE, type Tokens } from "@meydan/contracts"
import { and, eq, gt, lte, or, type SQL } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { AppError, found } from "../../core/errors.ts"
import { keyedHash } from "../../core/secrets.ts"
import type { Queries } from "../../db/connect.ts"
import { sessions } from "../../db/schema/accounts.ts"
import { issueAccessToken } from "./access-tokens.ts"

/** Long, because a donor may not open the app between alerts, and pushes end with the sign-in. */
const IDLE_LIFETIME = 365 * DAY

/** How long a phone that lost a refresh's reply can ask for it again. */
const REPEAT_WINDOW = 2 * MINUTE

const hashToken = (deps: Deps, refreshToken: string): string =>
  keyedHash(deps, "refresh", refreshToken)

const heldWith = (hash: string): SQL | undefined =>
  or(eq(sessions.refreshHash, hash), eq(sessions.previousHash, hash))

export const openSession = async (deps: Deps, db: Queries, userId: string): Promise<Tokens> => {
  const refreshToken = randomBytes(32).toString("base64url")
  const session = found(
    await db
      .insert(sessions)
      .values({ userId, refreshHash: hashToken(deps, refreshToken), rotatedAt: deps.clock.now() })
      .returning({ id: sessions.id }),
  )
  return { accessToken: await issueAccessToken(deps, session.id), refreshToken }
}

export const closeSession = async (deps: Deps, refreshToken: string): Promise<void> => {
  await deps.db.delete(sessions).where(heldWith(hashToken(deps, refreshToken)))
}

/** Each token has exactly one successor, so a repeated refresh returns what the first one did. */
export const refreshSession = async (deps: Deps, presented: string): Promise<Tokens> => {
  const now = deps.clock.now()
  const hash = hashToken(deps, presented)
  const refreshToken = keyedHash(deps, "successor", presented)
  const rotatedWithin = (span: number): SQL => gt(sessions.rotatedAt, after(now, -span))

  const rotated = await deps.db
    .update(sessions)
    .set({ refreshHash: hashToken(deps, refreshToken), previousHash: hash, rotatedAt: now })
    .where(and(eq(sessions.refreshHash, hash), rotatedWithin(IDLE_LIFETIME)))
    .returning({ id: sessions.id })
  const [session] = rotated.length
    ? rotated
    : await deps.db
        .select({ id: sessions.id })
        .from(sessions)
        .where(and(eq(sessions.previousHash, hash), rotatedWithin(REPEAT_WINDOW)))

  if (!session) {
    // A spent token that turns up later may have been copied, so its successor ends too.
    await closeSession(deps, presented)
    throw new AppError("unauthenticated")
  }
  return { accessToken: await issueAccessToken(deps, session.id), refreshToken }
}

export const clearIdleSessions = async ({ db, clock }: Deps): Promise<void> => {
  await db.delete(sessions).where(lte(sessions.rotatedAt, after(clock.now(), -IDLE_LIFETIME)))
}
