import {
  type CountryCode,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from "libphonenumber-js/max"
import { z } from "zod"
import { AppError } from "../../core/errors.ts"

/** A sign-in address in its one stored spelling: lower-case e-mail, or an E.164 number. */
export type Address =
  { kind: "email"; value: string } | { kind: "phone"; value: string; callingCode: string }

const emailSchema = z.email()

export const parsePhone = (typed: string, country: CountryCode): PhoneNumber | undefined => {
  const phone = parsePhoneNumberFromString(typed, country)
  return phone?.isValid() ? phone : undefined
}

export const parseAddress = (typed: string, country: CountryCode): Address | undefined => {
  if (typed.includes("@")) {
    // On a Turkish keyboard the capital of i is İ, and the small letter of I is ı.
    const value = typed.trim().replace(/[İı]/g, "i").toLowerCase()
    return emailSchema.safeParse(value).success ? { kind: "email", value } : undefined
  }
  const phone = parsePhone(typed, country)
  return phone?.getType()?.includes("MOBILE")
    ? { kind: "phone", value: phone.number, callingCode: phone.countryCallingCode }
    : undefined
}

export const requireAddress = (typed: string, country: CountryCode): Address => {
  const address = parseAddress(typed, country)
  if (!address) throw new AppError("invalid_address")
  return address
}
