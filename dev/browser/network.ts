import axios, { AxiosError } from "axios"
import type { Device } from "device/Device"
import { surroundings, watch } from "./surroundings"

const send = axios.getAdapter("xhr")

// With the network cut, calls fail as they would on a phone.
axios.defaults.adapter = (config) =>
  surroundings.conditions().online
    ? send(config)
    : Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK, config))

export const onNetworkChange: Device["onNetworkChange"] = (listener) =>
  watch("change", () => listener(surroundings.conditions().online))
