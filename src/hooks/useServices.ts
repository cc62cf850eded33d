import type { Device } from "device/Device"
import { use } from "react"
import { type Services, ServicesContext } from "services/context"

export const useServices = (): Services => {
  const services = use(ServicesContext)
  if (!services) throw new Error("This component must be inside App")
  return services
}

export const useDevice = (): Device => useServices().device
