import type { Day, GameMove, GameRound, GameStanding, RoundRequest } from "@meydan/contracts"
import { api } from "./base"

const getRoundPath = (id: string): string => `/games/rounds/${encodeURIComponent(id)}`

export const getStagePicturePath = (roundId: string, stageIndex: number): string =>
  `${getRoundPath(roundId)}/pictures/${stageIndex}`

export const gamesApi = api
  .enhanceEndpoints({ addTagTypes: ["Games", "GameRound", "Me"] })
  .injectEndpoints({
    endpoints: (build) => ({
      /** The `Day` argument is only a cache key, so that a new day triggers a refetch. */
      getGames: build.query<GameStanding[], Day>({
        query: () => "/games",
        providesTags: ["Games"],
      }),
      getGameRound: build.query<GameRound, string>({
        query: getRoundPath,
        providesTags: ["GameRound"],
      }),
    }),
  })

const gameMutationsApi = gamesApi.injectEndpoints({
  endpoints: (build) => ({
    startGameRound: build.mutation<GameRound, RoundRequest>({
      query: (data) => ({ method: "post", url: "/games/rounds", data }),
      onQueryStarted: async (_request, { dispatch, queryFulfilled }) => {
        const round = (await queryFulfilled.catch(() => null))?.data
        if (round) await dispatch(gamesApi.util.upsertQueryData("getGameRound", round.id, round))
      },
    }),
    makeGameMove: build.mutation<GameRound, { id: string; move: GameMove }>({
      query: ({ id, move }) => ({ method: "post", url: `${getRoundPath(id)}/moves`, data: move }),
      onQueryStarted: async ({ id }, { dispatch, queryFulfilled }) => {
        const round = (await queryFulfilled.catch(() => null))?.data
        if (!round) return
        const pickLatestRevision = (cached: GameRound): GameRound =>
          round.revision > cached.revision ? round : cached
        dispatch(gamesApi.util.updateQueryData("getGameRound", id, pickLatestRevision))
      },
    }),
  }),
})

export const {
  useGetGamesQuery,
  useGetGameRoundQuery,
  useStartGameRoundMutation,
  useMakeGameMoveMutation,
} = gameMutationsApi
