import { randomUUID } from "node:crypto"
import { beforeEach, describe, expect, it } from "vitest"
import { visits } from "../../../server/src/db/schema/places.ts"
import { settleTasks } from "../../../server/src/features/tasks/index.ts"
import { inParallel } from "../../support/http.ts"
import { suiteServer } from "../../support/suite.ts"
import { townFolder } from "../../support/town-folder.ts"
import { A_PLACE, uploadPicture } from "../places/support.ts"

const server = suiteServer({ settings: { TOWN_DIR: townFolder() } })
let staff, user

beforeEach(async () => {
  await server.query("delete from tasks")
  staff = await server.user({ role: "staff" })
  user = await server.user()
})

const addPlaces = (count) =>
  inParallel(count, async () => (await staff.post("/places", A_PLACE)).body.id)
const addTask = async (content) =>
  (await staff.post("/tasks", { title: "Şehir turu", reward: 40, ...content })).body
const addTrail = (placeIds, content) => addTask({ kind: "checkin", placeIds, ...content })
const visit = (placeId) => user.post(`/places/${placeId}/visits`, A_PLACE)
const taskOf = async (caller) => (await caller.get("/tasks")).body[0]
const taskPayments = async () => {
  await server.jobsDone()
  const paid = "select amount from points_entries where user_id = $1 and reason = 'task'"
  return (await server.query(paid, [user.id])).map(({ amount }) => amount)
}

describe("a trail", () => {
  it("shows progress, and pays at its last place", async () => {
    const [first, second] = await addPlaces(2)
    await addTrail([first, second])
    await visit(second)
    expect(await taskOf(user)).toMatchObject({
      progress: { done: 1, total: 2 },
      places: [{ visited: false }, { visited: true }],
      completion: null,
    })
    expect((await taskOf(server.guest())).progress).toEqual({ done: 0, total: 2 })

    await visit(first)
    expect((await taskOf(user)).completion.pointsEarned).toBe(40)
    expect(await taskPayments()).toEqual([40])
    const { items } = (await user.get("/notifications")).body
    expect(items).toMatchObject([{ title: { en: "Task complete: +40 points" }, link: "tasks" }])
  })

  it("pays once when its places are visited at the same moment", async () => {
    const placeIds = await addPlaces(4)
    await addTrail(placeIds)
    await server.jobsDone()
    await Promise.all(placeIds.map(visit))
    expect(await taskPayments()).toEqual([40])
  })

  it("pays everyone who walked it before it was made", async () => {
    const [place] = await addPlaces(1)
    const others = await inParallel(105, () => server.user())
    await server.query(
      "insert into visits (user_id, place_id, visited_at) select unnest($1::uuid[]), $2, now()",
      [others.map(({ id }) => id), place],
    )
    const { id } = await addTrail([place])
    expect(await taskPayments()).toEqual([])
    expect(await server.query("select from points_entries where cause = $1", [id])).toHaveLength(
      105,
    )
  })

  it("pays a visit that was still uncommitted when it was made", async () => {
    const [placeId] = await addPlaces(1)
    const waiting = `select from pg_stat_activity
      where datname = current_database() and wait_event = 'advisory'`
    await server.deps.db.transaction(async (tx) => {
      await tx.insert(visits).values({ userId: user.id, placeId, visitedAt: server.clock.now() })
      await settleTasks(server.deps, tx, user.id)
      await addTrail([placeId])
      await expect.poll(() => server.query(waiting), { timeout: 20_000 }).toHaveLength(1)
    })
    expect(await taskPayments()).toEqual([40])
  })

  it("pays nothing while paused, and only once however often it is edited", async () => {
    const placeIds = await addPlaces(1)
    const task = await addTrail(placeIds, { active: false })
    await visit(placeIds[0])
    expect(await taskOf(user)).toBeUndefined()
    expect(await taskPayments()).toEqual([])

    await staff.put(`/tasks/${task.id}`, { ...task, active: true })
    expect(await taskPayments()).toEqual([40])
    await staff.put(`/tasks/${task.id}`, { ...task, active: true, reward: 90 })
    expect(await taskPayments()).toEqual([40])
    expect((await staff.delete(`/tasks/${task.id}`)).status).toBe(204)
    expect(await taskPayments()).toEqual([40])
  })

  it("shortens when a place leaves the guide, and pays nobody once it is empty", async () => {
    const [kept, closed] = await addPlaces(2)
    await addTrail([kept, closed])
    await addTrail([closed], { reward: 7 })
    await visit(kept)
    await staff.delete(`/places/${closed}`)
    expect(await taskPayments()).toEqual([40])
    expect((await user.get("/tasks")).body).toHaveLength(1)
  })
})

describe("a request task", () => {
  const send = async (kind) => {
    const request = { ...A_PLACE, kind, category: "road", title: "Yolda çukur var" }
    const photoIds = [await uploadPicture(user)]
    const key = { "Idempotency-Key": randomUUID() }
    return (await user.post("/requests", { ...request, photoIds }, key)).body.id
  }
  const move = async (id, ...statuses) => {
    for (const toStatus of statuses) {
      await staff.post(`/requests/${id}/updates`, { toStatus, message: "Ekibe iletildi." })
    }
  }

  it("pays once, when staff take a request into progress", async () => {
    await addTask({ kind: "request" })
    const id = await send("problem")
    await move(id, "in_review")
    expect((await taskOf(user)).progress).toEqual({ done: 1, total: 2 })
    expect(await taskPayments()).toEqual([])

    await move(id, "in_progress")
    await move(await send("suggestion"), "in_review", "in_progress")
    expect(await taskPayments()).toEqual([40])
  })

  it("pays nothing for a rejected request, or for one of another kind", async () => {
    await addTask({ kind: "request", requestKind: "suggestion" })
    await move(await send("suggestion"), "rejected")
    await move(await send("problem"), "in_review", "in_progress", "resolved")
    expect((await taskOf(user)).progress.done).toBe(0)
    expect(await taskPayments()).toEqual([])

    await addTask({ kind: "request", requestKind: "problem", reward: 15 })
    expect(await taskPayments()).toEqual([15])
  })
})

describe("the editor", () => {
  it("is for staff, and logs what they do", async () => {
    const task = await addTask({ kind: "request" })
    const calls = [
      user.get("/staff/tasks"),
      user.post("/tasks", task),
      user.put(`/tasks/${task.id}`, task),
      user.delete(`/tasks/${task.id}`),
    ]
    expect((await Promise.all(calls)).map(({ status }) => status)).toEqual([403, 403, 403, 403])
    const logged = "select action from staff_actions where subject_id = $1"
    expect(await server.query(logged, [task.id])).toEqual([{ action: "task.added" }])
  })

  it("refuses tasks that could never be done, and a change of kind", async () => {
    expect((await addTrail([])).error.details.fields).toHaveProperty("placeIds")
    expect((await addTrail([randomUUID()])).error.code).toBe("task_place_unknown")
    expect((await addTask({ kind: "quiz" })).error.details.fields).toHaveProperty("questions")
    expect((await staff.get("/staff/tasks")).body).toEqual([])

    const task = await addTrail(await addPlaces(1))
    const changed = await staff.put(`/tasks/${task.id}`, { ...task, kind: "request" })
    expect(changed.body.error.code).toBe("task_kind_fixed")
  })
})
