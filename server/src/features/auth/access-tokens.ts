import { after, MINUTE, SECOND } from "@meydan/contracts"
import { eq, sql } from "drizzle-orm"
import { jwtVerify, SignJWT } from "jose"
import { LRUCache } from "lru-cache"
import { createBatchLoader } from "../../core/batch-loader.ts"
import { type Deps, perServer } from "../../core/deps.ts"
import { AppError } from "../../core/errors.ts"
import { keyedHash } from "../../core/secrets.ts"
import { sessions, users } from "../../db/schema/accounts.ts"
import type { Caller } from "../../http/endpoint.ts"

const LIFETIME = 15 * MINUTE

type Claims = { sub: string; exp: number }

/** Concurrent requests share one query, which saves a database round trip for most of them. */
const createCallerLoader = ({ db }: Deps): ((sessionId: string) => Promise<Caller | undefined>) => {
  const statement = db
    .select({ id: users.id, role: users.role, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    // The subquery hides the array's length from the planner, which would replan every execution.
    .where(sql`${sessions.id} = any((select ${sql.placeholder("sessionIds")}::uuid[])::uuid[])`)
    .prepare("find_callers")
  return createBatchLoader(async (sessionIds) => {
    const callers = await statement.execute({ sessionIds })
    return new Map(callers.map((caller) => [caller.sessionId, caller]))
  })
}

const tools = perServer((deps) => ({
  key: Buffer.from(keyedHash(deps, "access-token", "key"), "base64url"),
  /** Checking a signature costs more than the rest of a simple call, so it is done once. */
  verified: new LRUCache<string, Claims>({ max: 50_000 }),
  findCaller: createCallerLoader(deps),
}))

export const issueAccessToken = (deps: Deps, sessionId: string): Promise<string> =>
  new SignJWT()
    .setProtectedHeader({ alg: "HS256" })
    .setSubject(sessionId)
    .setExpirationTime(after(deps.clock.now(), LIFETIME))
    .sign(tools(deps).key)

const verify = async (deps: Deps, token: string): Promise<Claims> => {
  const { key, verified } = tools(deps)
  const { payload } = await jwtVerify<Claims>(token, key, {
    algorithms: ["HS256"],
    currentDate: deps.clock.now(),
  }).catch(() => {
    throw new AppError("unauthenticated")
  })
  verified.set(token, payload)
  return payload
}

/** Reads the account at every call, so a new role, a sign-out or a deletion holds at once. */
export const authenticate = async (deps: Deps, token: string): Promise<Caller> => {
  const { verified, findCaller } = tools(deps)
  const claims = verified.get(token) ?? (await verify(deps, token))
  if (claims.exp * SECOND <= deps.clock.now().getTime()) throw new AppError("unauthenticated")
  const caller = await findCaller(claims.sub)
  if (!caller) throw new AppError("unauthenticated")
  return caller
}
