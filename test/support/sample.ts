import { keepSampleCurrent } from "../../dev/sample/index.ts"

export const seedSample = async (server) => {
  const stopRenewal = await keepSampleCurrent(server.deps)
  await stopRenewal()
}
