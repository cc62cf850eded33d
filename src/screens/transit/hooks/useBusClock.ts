import { type Day, MINUTE, SECOND } from "@meydan/contracts"
import { useIsFocused } from "@react-navigation/native"
import { useNow } from "hooks/useNow"
import { useTown } from "hooks/useTown"

/** The server's time, often enough for a countdown to turn over promptly while its screen shows. */
export const useBusClock = (): number => useNow(useIsFocused() ? 5 * SECOND : MINUTE)

export const useToday = (): Day => useTown().time.dayOf(useNow(MINUTE))
