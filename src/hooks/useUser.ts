import type { User } from "@meydan/contracts"
import { useAppSelector } from "./useStore"

/** The signed-in user, or `null` for a guest. */
export const useUser = (): User | null => useAppSelector((state) => state.session.user)
