export { type Address, parseAddress, parsePhone, requireAddress } from "./address.ts"
export { findOrCreateAccount } from "./find-or-create.ts"
export { presentUser } from "./present.ts"
