import type { Database } from "../db/connect.ts"
import type { AnswerModel } from "../ports/answer-model.ts"
import type { Clock } from "../ports/clock.ts"
import type { Mailer } from "../ports/mailer.ts"
import type { PushGateway } from "../ports/push-gateway.ts"
import type { SmsSender } from "../ports/sms-sender.ts"
import type { VehicleFeed } from "../ports/vehicle-feed.ts"
import type { ServerSettings } from "../settings.ts"
import type { Log } from "./log.ts"
import type { TownFolder } from "./town.ts"

/** What admin commands work with. */
export type BaseDeps = {
  db: Database
  clock: Clock
  town: TownFolder
}

/** Everything that an entry point hands to the server. */
export type Deps = BaseDeps & {
  settings: ServerSettings
  log: Log
  mailer: Mailer
  sms?: SmsSender
  push?: PushGateway
  vehicleFeed?: VehicleFeed
  answerModel?: AnswerModel
}

/** State that lives as long as one server does, such as a cache. It is built on first use. */
export const perServer = <State extends object, Needs extends BaseDeps = Deps>(
  create: (deps: Needs) => State,
): ((deps: Needs) => State) => {
  const states = new WeakMap<Needs, State>()
  return (deps) => {
    let state = states.get(deps)
    if (!state) states.set(deps, (state = create(deps)))
    return state
  }
}

/** The address at which the outside reaches `path` on this server. */
export const publicUrl = ({ settings }: Deps, path: string): string =>
  `${settings.PUBLIC_URL ?? `http://${settings.HOST}:${settings.PORT}`}${path}`
