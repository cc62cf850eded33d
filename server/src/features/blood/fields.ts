import type { Language } from "@meydan/contracts"
import type { Deps } from "../../core/deps.ts"
import { invalidFields } from "../../http/input.ts"
import { parsePhone } from "../accounts/index.ts"
import { deadlineProblem } from "./rules.ts"

const NOT_A_PHONE = { tr: "Geçerli bir telefon numarası yazın.", en: "Enter a valid phone number." }

/** The checks that need the server's clock and the town's country. */
export const checkedFields = (
  { clock, town }: Deps,
  typed: { deadline: string | Date; contactPhone: string | null },
  language: Language,
): { deadline: Date; contactPhone: string } => {
  const deadline = new Date(typed.deadline)
  const problem = deadlineProblem(deadline, clock.now())
  const phone = parsePhone(typed.contactPhone ?? "", town.country)
  if (phone && !problem) return { deadline, contactPhone: phone.number }
  throw invalidFields({
    ...(problem && { deadline: problem[language] }),
    ...(!phone && { contactPhone: NOT_A_PHONE[language] }),
  })
}
