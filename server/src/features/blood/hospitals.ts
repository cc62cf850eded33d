import { fold, type Hospital, hospitalSchema, type Point } from "@meydan/contracts"
import { and, desc, eq, isNotNull } from "drizzle-orm"
import { z } from "zod"
import { type Deps, perServer } from "../../core/deps.ts"
import type { Queries } from "../../db/connect.ts"
import { bloodRequests } from "../../db/schema/blood.ts"
import { redactPhoneNumbers } from "./rules.ts"

export const listedHospitals = perServer(
  ({ town }) => town.read("hospitals.json", z.array(hospitalSchema)) ?? [],
)

const byFoldedName = perServer(
  (deps) => new Map(listedHospitals(deps).map((hospital) => [fold(hospital.name), hospital])),
)

export const findListedHospital = (deps: Deps, name: string): Hospital | undefined =>
  byFoldedName(deps).get(fold(name))

/** A typed name in the list's spelling, with the pin that staff last gave that name. */
export const placeHospital = async (
  deps: Deps,
  db: Queries,
  typed: string,
): Promise<{ hospital: string; pin: Point | null }> => {
  const hospital = findListedHospital(deps, typed)?.name ?? redactPhoneNumbers(typed)
  const [earlier] = await db
    .select({ pin: bloodRequests.pin })
    .from(bloodRequests)
    .where(and(eq(bloodRequests.hospital, hospital), isNotNull(bloodRequests.pin)))
    .orderBy(desc(bloodRequests.createdAt))
    .limit(1)
  return { hospital, pin: earlier?.pin ?? null }
}
