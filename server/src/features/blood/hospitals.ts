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

/** Returns `typedName` in the hospital list's spelling, with the last pin stored for that name. */
export const resolveHospital = async (
  deps: Deps,
  db: Queries,
  typedName: string,
): Promise<{ hospital: string; pin: Point | null }> => {
  const hospital = findListedHospital(deps, typedName)?.name ?? redactPhoneNumbers(typedName)
  const [previous] = await db
    .select({ pin: bloodRequests.pin })
    .from(bloodRequests)
    .where(and(eq(bloodRequests.hospital, hospital), isNotNull(bloodRequests.pin)))
    .orderBy(desc(bloodRequests.createdAt))
    .limit(1)
  return { hospital, pin: previous?.pin ?? null }
}
