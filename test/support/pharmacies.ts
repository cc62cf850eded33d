import { randomUUID } from "node:crypto"

export const createPharmacy = async (staff, fields = {}) => {
  const input = { name: `Eczane ${randomUUID()}`, phone: "0286 000 00 01", ...fields }
  return (await staff.post("/staff/pharmacies", input)).body
}

/** Creates a pharmacy and puts it on duty for `day`. Returns the duty. */
export const createDuty = async (staff, day, pharmacyFields) => {
  const { id } = await createPharmacy(staff, pharmacyFields)
  await staff.post("/staff/pharmacy-duties", { day, pharmacyIds: [id] })
  const response = await staff.get(`/staff/pharmacy-duties?month=${day.slice(0, 7)}`)
  return response.body.find(({ pharmacyId }) => pharmacyId === id)
}

export const getNamesOnDuty = async (server, at) => {
  const query = at ? `?at=${encodeURIComponent(at)}` : ""
  const response = await server.guest().get(`/pharmacies${query}`)
  return response.body.map(({ pharmacyName }) => pharmacyName)
}
