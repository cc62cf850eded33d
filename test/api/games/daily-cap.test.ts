import { afterAll, beforeAll, expect, it } from "vitest"
import { spawnServer } from "../../../dev/processes.ts"
import { testClock } from "../../support/clock.ts"
import { startRound, winningMoves } from "../../support/games.ts"
import { inParallel } from "../../support/http.ts"
import { grantPoints, balanceOf } from "../../support/rewards.ts"
import { startSmtpServer } from "../../support/smtp.ts"
import { suiteServer } from "../../support/suite.ts"
import { townFolder } from "../../support/town-folder.ts"

// The second process reads the real clock, so the town is put where it is now about noon.
const hoursWest = new Date().getUTCHours() - 12
const timeZone = `Etc/GMT${hoursWest < 0 ? "" : "+"}${hoursWest}`
const town = { name: "Öğlen", timeZone, centre: { lat: 40, lng: 26 } }

const server = suiteServer({
  clock: testClock(Date.now(), { running: true }),
  settings: { TOWN_DIR: townFolder({ "town.json": town }) },
})
let second, smtp

beforeAll(async () => {
  smtp = await startSmtpServer()
  second = await spawnServer({ ...server.env, SMTP_URL: smtp.url })
})
afterAll(() => Promise.all([second?.stop(), smtp?.stop()]))

it("pays exactly up to the cap when games end at once in two processes", async () => {
  await inParallel(6, async () => {
    const user = await server.user()
    await grantPoints(server, user, 30, { reason: "game" })
    const rounds = [await startRound(server, user, "word"), await startRound(server, user, "line")]

    const replies = await Promise.all(
      [user, user.at(second.url)].flatMap((client) =>
        rounds.map(({ round, secret }) =>
          client.post(`/games/rounds/${round.id}/moves`, winningMoves(secret)[0]),
        ),
      ),
    )
    const paid = replies.map(({ body }) => body.result.pointsEarned)
    expect(paid.sort((a, b) => a - b)).toEqual([5, 5, 15, 15])
    expect(await balanceOf(user)).toBe(50)
  })
})
