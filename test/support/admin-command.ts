import { Command } from "commander"
import { vi } from "vitest"
import { features } from "../../server/src/features/index.ts"

/** Runs `npm run admin -- ...args` in this process against `server`, and returns its output. */
export const runAdminCommand = async (server, ...args) => {
  const lines = []
  const spies = ["log", "warn"].map((method) =>
    vi.spyOn(console, method).mockImplementation((line) => lines.push(line)),
  )
  const admin = new Command().exitOverride()
  for (const feature of features) feature.commands?.(admin, (work) => work(server.deps))
  try {
    await admin.parseAsync(args, { from: "user" })
  } finally {
    for (const spy of spies) spy.mockRestore()
  }
  return lines.join("\n")
}
