import {
  dutyAssignmentSchema,
  dutyQuerySchema,
  idParamsSchema,
  monthQuerySchema,
  pharmacyDutySchema,
  pharmacyInputSchema,
  pharmacySchema,
} from "@meydan/contracts"
import { z } from "zod"
import { endpoint } from "../../http/endpoint.ts"
import { assignDuties, deleteDuty } from "./assign.ts"
import { createPharmacy, deletePharmacy, listPharmacies, updatePharmacy } from "./directory.ts"
import { getDutiesAt, getMonthDuties } from "./read.ts"
import { getUpcomingResponse } from "./upcoming-response.ts"

export const endpoints = [
  endpoint(
    {
      method: "get",
      path: "/pharmacies",
      summary: "The pharmacy duties in force now, or at the instant `at`",
      access: "public",
      query: dutyQuerySchema,
      reply: z.array(pharmacyDutySchema),
    },
    ({ deps, query }) => getDutiesAt(deps, query.at ? new Date(query.at) : deps.clock.now()),
  ),
  endpoint(
    {
      method: "get",
      path: "/pharmacies/upcoming",
      summary: "The pharmacy duties in force now or within seven days, for the offline cache",
      access: "public",
      reply: z.array(pharmacyDutySchema),
    },
    async ({ deps, c }) => {
      const sendResponse = await getUpcomingResponse(deps)
      return sendResponse(c)
    },
  ),
  endpoint(
    {
      method: "get",
      path: "/staff/pharmacies",
      summary: "Every pharmacy, by name",
      access: "staff",
      reply: z.array(pharmacySchema),
    },
    ({ deps }) => listPharmacies(deps),
  ),
  endpoint(
    {
      method: "post",
      path: "/staff/pharmacies",
      summary: "Add a pharmacy",
      access: "staff",
      body: pharmacyInputSchema,
      reply: pharmacySchema,
      status: 201,
    },
    ({ deps, caller, body, language }) => createPharmacy(deps, caller, body, language),
  ),
  endpoint(
    {
      method: "put",
      path: "/staff/pharmacies/{id}",
      summary: "Edit a pharmacy",
      access: "staff",
      params: idParamsSchema,
      body: pharmacyInputSchema,
      reply: pharmacySchema,
    },
    ({ deps, caller, params, body, language }) =>
      updatePharmacy(deps, caller, params.id, body, language),
  ),
  endpoint(
    {
      method: "delete",
      path: "/staff/pharmacies/{id}",
      summary: "Delete a pharmacy and its duties",
      access: "staff",
      params: idParamsSchema,
    },
    ({ deps, caller, params }) => deletePharmacy(deps, caller, params.id),
  ),
  endpoint(
    {
      method: "get",
      path: "/staff/pharmacy-duties",
      summary: "The pharmacy duties that overlap a month",
      access: "staff",
      query: monthQuerySchema,
      reply: z.array(pharmacyDutySchema),
    },
    ({ deps, query }) => getMonthDuties(deps, query.month),
  ),
  endpoint(
    {
      method: "post",
      path: "/staff/pharmacy-duties",
      summary: "Put pharmacies on duty from 08:30 on a day until 08:30 on the next",
      access: "staff",
      body: dutyAssignmentSchema,
    },
    ({ deps, caller, body }) => assignDuties(deps, caller, body),
  ),
  endpoint(
    {
      method: "delete",
      path: "/staff/pharmacy-duties/{id}",
      summary: "Delete a pharmacy duty",
      access: "staff",
      params: idParamsSchema,
    },
    ({ deps, caller, params }) => deleteDuty(deps, caller, params.id),
  ),
]
