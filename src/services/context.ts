import type { Device } from "device/Device"
import { createContext } from "react"
import type { Client } from "./client"

/** What the app talks to. Components get it from context, thunks and queries as `extra`. */
export type Services = { device: Device; client: Client }

export const ServicesContext = createContext<Services | null>(null)
