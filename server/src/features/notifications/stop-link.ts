import { timingSafeEqual } from "node:crypto"
import { type Deps, publicUrl } from "../../core/deps.ts"
import { keyedHash } from "../../core/secrets.ts"

// Every character of an SMS is paid for, so the token is a packed id and a 96-bit signature.
const ID_LENGTH = 22
const SIGNATURE_LENGTH = 16

const sign = (deps: Deps, packedId: string): string =>
  keyedHash(deps, "stop-blood-alerts", packedId).slice(0, SIGNATURE_LENGTH)

export const stopUrlFor = (deps: Deps, userId: string): string => {
  const packedId = Buffer.from(userId.replaceAll("-", ""), "hex").toString("base64url")
  return publicUrl(deps, `/stop/${packedId}${sign(deps, packedId)}`)
}

/** The id of the user whose link this is, unless the token was not made here. */
export const ownerOfStopToken = (deps: Deps, token: string): string | undefined => {
  const packedId = token.slice(0, ID_LENGTH)
  const given = Buffer.from(token.slice(ID_LENGTH))
  const expected = Buffer.from(sign(deps, packedId))
  const genuine = given.length === expected.length && timingSafeEqual(given, expected)
  return genuine ? Buffer.from(packedId, "base64url").toString("hex") : undefined
}
