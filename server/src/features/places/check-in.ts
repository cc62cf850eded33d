import {
  CHECK_IN_POINTS,
  type CheckIn,
  inLanguage,
  type Point,
  type Visit,
} from "@meydan/contracts"
import { desc, eq } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { AppError, found } from "../../core/errors.ts"
import { places, visits } from "../../db/schema/places.ts"
import type { Caller } from "../../http/endpoint.ts"
import { awardPoints, holdBalances } from "../points/index.ts"
import { settleTasks } from "../tasks/index.ts"
import { tooFarToCheckIn } from "./rules.ts"

/** `position` is validated against the place and is not stored. */
export const checkIn = (
  deps: Deps,
  caller: Caller,
  placeId: string,
  position: Point,
): Promise<CheckIn> =>
  deps.db.transaction(async (tx) => {
    const place = found(
      await tx.select().from(places).where(eq(places.id, placeId)).for("key share"),
    )
    const distanceDetails = tooFarToCheckIn(position, place)
    if (distanceDetails) throw new AppError("too_far_to_check_in", distanceDetails)

    const { id: userId } = found(await holdBalances(tx, [caller.id]))
    const visit = { placeId: place.id, visitedAt: deps.clock.now() }
    const inserted = await tx
      .insert(visits)
      .values({ ...visit, userId })
      .onConflictDoNothing()
      .returning()
    if (inserted.length === 0) throw new AppError("already_visited")

    const pointsEarned = await awardPoints(deps, tx, {
      userId,
      amount: CHECK_IN_POINTS,
      reason: "checkin",
      cause: place.id,
      label: { tr: place.name, en: inLanguage("en", place.name, place.nameEn) },
    })
    await settleTasks(deps, tx, userId)
    return { ...visit, visitedAt: visit.visitedAt.toISOString(), pointsEarned }
  })

export const listVisits = async ({ db }: Deps, caller: Caller): Promise<Visit[]> => {
  const rows = await db
    .select()
    .from(visits)
    .where(eq(visits.userId, caller.id))
    .orderBy(desc(visits.visitedAt))
  return rows.map(({ placeId, visitedAt }) => ({ placeId, visitedAt: visitedAt.toISOString() }))
}
