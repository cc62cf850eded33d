import type { AxiosRequestConfig } from "axios"

/** The call that adds a record to a collection or, given its id, replaces it. */
export const saving = (path: string, id: string | undefined, data: object): AxiosRequestConfig =>
  id ? { method: "put", url: `${path}/${id}`, data } : { method: "post", url: path, data }
