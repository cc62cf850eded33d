import { randomUUID } from "node:crypto"
import { readFile } from "node:fs/promises"
import { after, HOUR } from "@meydan/contracts"
import type { Deps } from "../../server/src/core/deps.ts"
import { storePicture } from "../../server/src/features/media/index.ts"
import { answerRequest } from "../../server/src/features/requests/answer.ts"
import { submitRequest } from "../../server/src/features/requests/submit.ts"
import { giveVerdict } from "../../server/src/features/requests/verdict.ts"
import type { Caller } from "../../server/src/http/endpoint.ts"
import type { SamplePart } from "./part.ts"
import { REQUEST_STORIES } from "./request-stories.ts"

const hoursAgo = (deps: Deps, hours: number): Deps => ({
  ...deps,
  clock: { now: () => after(deps.clock.now(), -hours * HOUR) },
})

const upload = async (deps: Deps, { id: ownerId }: Caller, name: string): Promise<string> => {
  const drawing = await readFile(new URL(`pictures/${name}.svg`, import.meta.url))
  return storePicture(deps, deps.db, drawing, { ownerId, isPublic: false })
}

export const requests: SamplePart = {
  seed: async (deps, people) => {
    for (const { by, sentHoursAgo, pictures, answers, fixed, ...request } of REQUEST_STORIES) {
      const owner = people[by]
      const photoIds = await Promise.all(pictures.map((name) => upload(deps, owner, name)))
      const { id } = await submitRequest(hoursAgo(deps, sentHoursAgo), owner, randomUUID(), {
        ...request,
        photoIds,
      })
      for (const [hours, toStatus, message, picture] of answers) {
        const staff = toStatus === "in_progress" ? people.colleague : people.staff
        const photoId = picture && (await upload(deps, staff, picture))
        await answerRequest(hoursAgo(deps, hours), staff, id, { toStatus, message, photoId })
      }
      if (fixed) await giveVerdict(deps, owner, id, fixed)
    }
  },
}
