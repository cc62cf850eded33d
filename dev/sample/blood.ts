import { after, DAY, HOUR, type NewBloodRequest, REST_DAYS } from "@meydan/contracts"
import { and, eq } from "drizzle-orm"
import type { Deps } from "../../server/src/core/deps.ts"
import { bloodRequests } from "../../server/src/db/schema/blood.ts"
import { closeOwnRequest } from "../../server/src/features/blood/close.ts"
import { offerToDonate, settleOffer } from "../../server/src/features/blood/offers.ts"
import { postRequest } from "../../server/src/features/blood/post.ts"
import { unfinishedAt } from "../../server/src/features/blood/store.ts"
import { verifyRequest } from "../../server/src/features/blood/verify.ts"
import type { Caller } from "../../server/src/http/endpoint.ts"
import type { SamplePart } from "./part.ts"
import { type People, samplePerson } from "./people.ts"

const STATE_HOSPITAL = "Mehmet Akif Ersoy Devlet Hastanesi"
const UNIVERSITY_HOSPITAL = "ÇOMÜ Hastanesi"

const VOLUNTEERS = {
  selin: { displayName: "Selin Aydın", bloodGroup: "A+" },
  emre: { displayName: "Emre Koç", bloodGroup: "A+" },
  gamze: { displayName: "Gamze Polat", bloodGroup: "A+" },
  kerem: { displayName: "Kerem Aksoy", bloodGroup: "0+" },
  derya: { displayName: "Derya Güneş", bloodGroup: "0+" },
  onur: { displayName: "Onur Tekin", bloodGroup: "B+" },
  pelin: { displayName: "Pelin Uçar", bloodGroup: "A-" },
  tolga: { displayName: "Tolga Erdem", bloodGroup: "AB+" },
} as const
type Volunteer = keyof typeof VOLUNTEERS

type Need = Pick<NewBloodRequest, "bloodGroup" | "units" | "hospital" | "note"> & {
  relative: string
  hours: number
  pending?: true
  coming?: Volunteer
  donated?: Volunteer
}

const SURGERY: Need = {
  relative: "Nermin Acar",
  bloodGroup: "A+",
  units: 3,
  hospital: STATE_HOSPITAL,
  note: "Kalp ameliyatı için gerekiyor. Kan merkezinin önünde bekliyoruz.",
  hours: 4,
  coming: "selin",
  donated: "emre",
}

const NEEDS: Need[] = [
  SURGERY,
  {
    relative: "Cem Yalçın",
    bloodGroup: "0-",
    units: 2,
    hospital: UNIVERSITY_HOSPITAL,
    note: "Doğum öncesinde hazır bulundurulması istendi.",
    hours: 18,
  },
  {
    relative: "Fatma Kurt",
    bloodGroup: "B+",
    units: 4,
    hospital: STATE_HOSPITAL,
    note: null,
    hours: 70,
    coming: "onur",
  },
  { ...SURGERY, relative: "Okan Acar", note: "Ameliyat için.", hours: 9, pending: true },
]

const DONATED = { status: "donated", restDays: REST_DAYS.men } as const

const volunteer = (deps: Deps, name: Volunteer): Promise<Caller> =>
  samplePerson(deps, `volunteer-${name}`, { ...VOLUNTEERS[name], bloodAlerts: true })

const relativeOf = (deps: Deps, need: Need): Promise<Caller> =>
  samplePerson(deps, `relative-${NEEDS.indexOf(need)}`, { displayName: need.relative })

const publishRequest = async (deps: Deps, { colleague }: People, need: Need): Promise<string> => {
  const { bloodGroup, units, hospital, note, hours } = need
  const nextHour = Math.ceil(deps.clock.now().getTime() / HOUR) * HOUR
  const deadline = after(nextHour, hours * HOUR).toISOString()
  const contactPhone = `0555 000 00 0${NEEDS.indexOf(need)}`
  const input = { bloodGroup, units, hospital, note, deadline, contactPhone }
  const { id } = await postRequest(deps, await relativeOf(deps, need), input, "tr")
  if (need.pending) return id

  await verifyRequest(deps, colleague, id, {})
  for (const name of [need.donated, need.coming]) {
    if (name) await offerToDonate(deps, await volunteer(deps, name), id)
  }
  if (need.donated) await settleOffer(deps, await volunteer(deps, need.donated), id, DONATED)
  return id
}

export const blood: SamplePart = {
  seed: async (deps, people) => {
    for (const name of Object.keys(VOLUNTEERS)) await volunteer(deps, name as Volunteer)

    const monthsAgo = { ...deps, clock: { now: () => after(deps.clock.now(), -140 * DAY) } }
    const id = await publishRequest(monthsAgo, people, SURGERY)
    await offerToDonate(monthsAgo, people.donor, id)
    await settleOffer(monthsAgo, people.donor, id, DONATED)
    await closeOwnRequest(monthsAgo, await relativeOf(deps, SURGERY), id, "fulfilled")
  },
  renew: async (deps, people) => {
    for (const need of NEEDS) {
      const { id } = await relativeOf(deps, need)
      const current = and(eq(bloodRequests.userId, id), unfinishedAt(deps.clock.now()))
      if ((await deps.db.$count(bloodRequests, current)) === 0)
        await publishRequest(deps, people, need)
    }
  },
}
