import { eq } from "drizzle-orm"
import { LRUCache } from "lru-cache"
import sharp from "sharp"
import { type Deps, perServer } from "../../../core/deps.ts"
import { found } from "../../../core/errors.ts"
import { gameRounds, type HiddenPlace } from "../../../db/schema/games.ts"
import { readPicture } from "../../media/index.ts"
import { placesShown } from "./rules.ts"

const SHARE_SHOWN = 0.88

type Jpeg = Uint8Array<ArrayBuffer>

const cutOut = async (deps: Deps, { photoId, framing }: HiddenPlace): Promise<Jpeg> => {
  const photo = sharp((await readPicture(deps, undefined, photoId, "full")).bytes)
  const whole = await photo.metadata()
  const width = Math.ceil(whole.width * SHARE_SHOWN)
  const height = Math.ceil(whole.height * SHARE_SHOWN)
  const left = Math.floor(((whole.width - width) * framing.left) / 100)
  const top = Math.floor(((whole.height - height) * framing.top) / 100)
  return new Uint8Array(await photo.extract({ left, top, width, height }).jpeg().toBuffer())
}

/** The whole town asks for the same few each day. */
const cutOuts = perServer(
  (deps) =>
    new LRUCache<string, Jpeg, HiddenPlace>({
      max: 32,
      ignoreFetchAbort: true,
      fetchMethod: (_key, _stale, { context }) => cutOut(deps, context),
    }),
)

/** A part of the place's photo. The photo's own id, or its bytes, could be looked up in the guide. */
export const stagePicture = async (deps: Deps, roundId: string, stage: number): Promise<Jpeg> => {
  const { play } = found(await deps.db.select().from(gameRounds).where(eq(gameRounds.id, roundId)))
  const place = found(play.game === "place" ? placesShown(play).slice(stage) : [])
  const key = `${place.photoId} ${place.framing.left} ${place.framing.top}`
  return cutOuts(deps).forceFetch(key, { context: place })
}
