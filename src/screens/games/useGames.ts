import { type GameStanding, MINUTE } from "@meydan/contracts"
import type { QueryState } from "components/QueryView/QueryView"
import { useNow } from "hooks/useNow"
import { useTown } from "hooks/useTown"
import { useGetGamesQuery } from "services/api/games"

/** Today's games with the user's recent scores. Refetches at midnight in the town's time zone. */
export const useGames = (): QueryState<GameStanding[]> =>
  useGetGamesQuery(useTown().time.dayOf(useNow(MINUTE)))
