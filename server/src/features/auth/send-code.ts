import { after, DAY, HOUR, type Language } from "@meydan/contracts"
import { getCountryCallingCode } from "libphonenumber-js/max"
import type { Deps } from "../../core/deps.ts"
import { AppError } from "../../core/errors.ts"
import { type Quota, refundQuota, requireQuota } from "../../core/quota.ts"
import { keyedHash } from "../../core/secrets.ts"
import { type Address, requireAddress } from "../accounts/index.ts"
import { CODE_MINUTES, hashAddress, issueCode, withdrawCode } from "./codes.ts"

const CODES_PER_HOUR = 5
const CODES_PER_DAY = 15
/** Loose, because a whole neighbourhood can share one carrier address. */
const CODES_PER_IP_HOUR = 1000

const wording = (code: string, language: Language): { subject: string; text: string } =>
  language === "tr"
    ? {
        subject: "Meydan giriş kodunuz",
        text: `Meydan giriş kodunuz: ${code}. ${CODE_MINUTES} dakika geçerlidir, paylaşmayın.`,
      }
    : {
        subject: "Your Meydan sign-in code",
        text: `Your Meydan code: ${code}. Valid for ${CODE_MINUTES} minutes. Do not share it.`,
      }

const reachable = ({ sms, settings, town }: Deps, address: Address): boolean => {
  if (address.kind === "email") return true
  const allowed = settings.SMS_COUNTRY_CODES ?? [String(getCountryCallingCode(town.country))]
  return sms !== undefined && allowed.includes(address.callingCode)
}

const limitsOn = (deps: Deps, address: Address, ip: string, now: Date): Quota[] => {
  const who = hashAddress(deps, address)
  const where = keyedHash(deps, "ip", ip)
  return [
    { key: `codes:day:${who}`, limit: CODES_PER_DAY, resetsAt: after(now, DAY) },
    { key: `codes:hour:${who}`, limit: CODES_PER_HOUR, resetsAt: after(now, HOUR) },
    { key: `codes:ip:${where}`, limit: CODES_PER_IP_HOUR, resetsAt: after(now, HOUR) },
  ]
}

/** Never looks at accounts, so neither its reply nor its timing tells who has one. */
export const sendCode = async (
  deps: Deps,
  typed: string,
  language: Language,
  ip: string,
): Promise<void> => {
  const address = requireAddress(typed, deps.town.country)
  if (!reachable(deps, address)) throw new AppError("sms_not_offered")

  const now = deps.clock.now()
  const limits = limitsOn(deps, address, ip, now)
  const smsBudget: Quota = {
    key: "sms:sign-in",
    limit: deps.settings.SMS_DAILY_BUDGET,
    resetsAt: deps.town.time.nextMidnight(now),
  }
  const code = await deps.db.transaction(async (tx) => {
    for (const limit of limits) await requireQuota(tx, now, limit)
    if (address.kind === "phone") await requireQuota(tx, now, smsBudget, "sms_budget_spent")
    return issueCode(deps, tx, address)
  })

  const message = { to: address.value, ...wording(code, language) }
  try {
    await (address.kind === "phone" ? deps.sms?.send(message) : deps.mailer.send(message))
  } catch (err) {
    deps.log.error({ err, channel: address.kind }, "sign-in code not sent")
    // An outage must not lock people out once it is over, nor leave free codes to guess at.
    if (await withdrawCode(deps, address, code)) {
      for (const { key } of limits) await refundQuota(deps.db, key)
    }
    throw new AppError("code_not_sent")
  }
}
