import { fold } from "@meydan/contracts"

/** A code as it is stored, from one typed in any case, with spaces or with Turkish letters. */
export const readInviteCode = (typed: string): string =>
  fold(typed).replace(/[\s-]/g, "").toUpperCase()

const GMAIL_DOMAINS = ["gmail.com", "googlemail.com"]

/** One spelling for all the addresses that reach the same mailbox. A phone number is its own. */
export const mailboxOf = (address: string): string => {
  const [name = "", domain] = address.split("@")
  if (!domain) return address
  const untagged = name.replace(/\+.*/, "")
  return GMAIL_DOMAINS.includes(domain)
    ? `${untagged.replaceAll(".", "")}@gmail.com`
    : `${untagged}@${domain}`
}
