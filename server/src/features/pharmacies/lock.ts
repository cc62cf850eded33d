import type { Transaction } from "../../db/connect.ts"
import { takeTurn } from "../../db/locks.ts"

/** Serialises imports and staff writes, so that the rows a transaction has read stay current. */
export const lockPharmacies = (tx: Transaction): Promise<void> => takeTurn(tx, "pharmacies")
