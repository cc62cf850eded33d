export { type Address, parseAddress, parsePhone, requireAddress } from "./address.ts"
export { findAccount, findOrCreateAccount } from "./find-or-create.ts"
export { presentUser } from "./present.ts"
