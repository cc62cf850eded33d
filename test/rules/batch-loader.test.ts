import { setImmediate } from "node:timers/promises"
import { expect, test, vi } from "vitest"
import { createBatchLoader } from "../../server/src/core/batch-loader.ts"

const loadUpperCase = async (keys) => new Map(keys.map((key) => [key, key.toUpperCase()]))

test("resolves each key to its own value", async () => {
  const loadValue = createBatchLoader(loadUpperCase)
  expect(await Promise.all([loadValue("a"), loadValue("b")])).toEqual(["A", "B"])
})

test("loads concurrent keys in one call", async () => {
  const loadValues = vi.fn(loadUpperCase)
  const loadValue = createBatchLoader(loadValues)

  await Promise.all([loadValue("a"), loadValue("b")])

  expect(loadValues.mock.calls).toEqual([[["a", "b"]]])
})

test("does not serve a key from a load that has already started", async () => {
  const loadValues = vi.fn(loadUpperCase).mockReturnValueOnce(new Promise(() => {}))
  const loadValue = createBatchLoader(loadValues)
  void loadValue("a")
  await setImmediate()

  expect(await loadValue("a")).toBe("A")
})

test("rejects only the keys of a failed load", async () => {
  const loadValue = createBatchLoader(vi.fn(loadUpperCase).mockRejectedValueOnce(new Error("down")))

  await expect(loadValue("a")).rejects.toThrow("down")
  expect(await loadValue("a")).toBe("A")
})
