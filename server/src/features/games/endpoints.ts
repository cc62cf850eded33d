import {
  gameMoveSchema,
  gameRoundSchema,
  gameStandingSchema,
  idParamsSchema,
  placeMoveSchema,
  roundRequestSchema,
} from "@meydan/contracts"
import { z } from "zod"
import { endpoint } from "../../http/endpoint.ts"
import { listGames } from "./list.ts"
import { makeMove } from "./move.ts"
import { stagePicture } from "./place/picture.ts"
import { readRound } from "./rounds.ts"
import { startRound } from "./start.ts"

export const endpoints = [
  endpoint(
    {
      method: "get",
      path: "/games",
      summary: "The games on offer, with the caller's last seven days",
      access: "anyone",
      reply: z.array(gameStandingSchema),
    },
    ({ deps, caller }) => listGames(deps, caller),
  ),
  endpoint(
    {
      method: "post",
      path: "/games/rounds",
      summary: "Start or resume today's round of a game, or a practice round",
      access: "signedIn",
      body: roundRequestSchema,
      reply: gameRoundSchema,
      status: 201,
    },
    ({ deps, caller, body, language }) => startRound(deps, caller, { language, ...body }),
  ),
  endpoint(
    {
      method: "get",
      path: "/games/rounds/{id}",
      summary: "One of the caller's rounds",
      access: "signedIn",
      params: idParamsSchema,
      reply: gameRoundSchema,
    },
    ({ deps, caller, params }) => readRound(deps, caller, params.id),
  ),
  endpoint(
    {
      method: "post",
      path: "/games/rounds/{id}/moves",
      summary: "Make a move. The one that ends a daily round pays for it",
      access: "signedIn",
      params: idParamsSchema,
      body: gameMoveSchema,
      reply: gameRoundSchema,
    },
    ({ deps, caller, params, body }) => makeMove(deps, caller, params.id, body),
  ),
  endpoint(
    {
      method: "get",
      path: "/games/rounds/{id}/pictures/{stage}",
      summary: "The picture of a place to find, for whoever knows the round's id",
      access: "public",
      params: idParamsSchema.extend({ stage: z.coerce.number().pipe(placeMoveSchema.shape.stage) }),
      produces: "image/jpeg",
    },
    async ({ deps, params, c }) =>
      c.body(await stagePicture(deps, params.id, params.stage), 200, {
        "Content-Type": "image/jpeg",
        "Cache-Control": "private, max-age=86400, immutable",
      }),
  ),
]
