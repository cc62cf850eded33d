import type { Town } from "@meydan/contracts"
import { api } from "./base"

const townApi = api.injectEndpoints({
  endpoints: (build) => ({
    town: build.query<Town, void>({ query: () => "/town" }),
  }),
})

export const { useTownQuery } = townApi
