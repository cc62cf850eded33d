import { roleSchema } from "@meydan/contracts"
import { OperatorError } from "../../core/errors.ts"
import type { Feature } from "../../core/feature.ts"
import { findOrCreateAccount, parseAddress } from "../accounts/index.ts"
import { setRole } from "./set-role.ts"

export const commands: Feature["commands"] = (admin, withDeps) => {
  admin
    .command("grant-role <address> <role>")
    .description("give a phone number or e-mail address a role, creating the account if needed")
    .action((typedAddress: string, typedRole: string) =>
      withDeps(async (deps) => {
        const { db, clock, town } = deps
        const role = roleSchema.safeParse(typedRole.toLowerCase()).data
        if (!role) {
          throw new OperatorError(`"${typedRole}" is not a role: ${roleSchema.options.join(", ")}.`)
        }
        const address = parseAddress(typedAddress, town.country)
        if (!address) {
          throw new OperatorError(`"${typedAddress}" is not a mobile number or an e-mail address.`)
        }
        await db.transaction(async (tx) => {
          const { user } = await findOrCreateAccount(tx, clock.now(), address)
          await setRole(deps, tx, user, role)
        })
        console.log(`${address.value} is now ${role}.`)
      }),
    )
}
