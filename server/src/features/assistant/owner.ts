import { eq, type SQL } from "drizzle-orm"
import { z } from "zod"
import type { Deps } from "../../core/deps.ts"
import { AppError } from "../../core/errors.ts"
import { keyedHash } from "../../core/secrets.ts"
import { chatThreads } from "../../db/schema/assistant.ts"
import { clientIp } from "../../http/client-ip.ts"
import type { Caller, HttpContext } from "../../http/endpoint.ts"

/** Whose threads and quota a request uses. */
export type Owner =
  { kind: "user"; userId: string } | { kind: "guest"; installHash: string; ipHash: string }

export const ownerHeadersSchema = z.object({ "x-install-id": z.guid().toLowerCase().optional() })

type OwnerRequest = {
  deps: Deps
  caller: Caller | undefined
  headers: z.infer<typeof ownerHeadersSchema>
  c: HttpContext
}

/** For a signed-in caller, first moves the installation's guest threads to the account. */
export const resolveOwner = async ({ deps, caller, headers, c }: OwnerRequest): Promise<Owner> => {
  const installId = headers["x-install-id"]
  const installHash = installId && keyedHash(deps, "install", installId)
  if (!caller) {
    if (!installHash) throw new AppError("install_id_required")
    return { kind: "guest", installHash, ipHash: keyedHash(deps, "ip", clientIp(deps, c)) }
  }
  if (installHash) {
    await deps.db
      .update(chatThreads)
      .set({ userId: caller.id, installHash: null })
      .where(eq(chatThreads.installHash, installHash))
  }
  return { kind: "user", userId: caller.id }
}

export const isOwnedBy = (owner: Owner): SQL =>
  owner.kind === "user"
    ? eq(chatThreads.userId, owner.userId)
    : eq(chatThreads.installHash, owner.installHash)
