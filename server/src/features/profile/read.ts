import type { User } from "@meydan/contracts"
import { eq } from "drizzle-orm"
import { found } from "../../core/errors.ts"
import type { Queries } from "../../db/connect.ts"
import { users } from "../../db/schema/accounts.ts"
import type { Caller } from "../../http/endpoint.ts"
import { presentUser } from "../accounts/index.ts"

export const readProfile = async (db: Queries, caller: Caller): Promise<User> =>
  presentUser(found(await db.select().from(users).where(eq(users.id, caller.id))))
