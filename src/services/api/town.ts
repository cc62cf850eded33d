import type { Town } from "@meydan/contracts"
import { api } from "./base"

export const townApi = api.injectEndpoints({
  endpoints: (build) => ({
    town: build.query<Town, void>({ query: () => "/town" }),
  }),
})

export const { useTownQuery } = townApi
