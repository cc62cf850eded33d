import {
  busNoticeDraftSchema,
  busNoticeSchema,
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
} from "@meydan/contracts"
import { z } from "zod"
import { endpoint } from "../../../http/endpoint.ts"
import { listNotices, getActiveNotices, readNotice } from "./read.ts"
import { changeNotice, createNotice, deleteNotice } from "./write.ts"

export const noticeEndpoints = [
  endpoint(
    {
      method: "get",
      path: "/bus-notices",
      summary: "The service notices in force today",
      access: "public",
      reply: z.array(busNoticeSchema),
    },
    ({ deps }) => getActiveNotices(deps),
  ),
  endpoint(
    {
      method: "get",
      path: "/bus-notices/all",
      summary: "Every service notice, past and planned too",
      access: "staff",
      query: pageQuerySchema,
      reply: pageSchema(busNoticeSchema),
    },
    ({ deps, query }) => listNotices(deps, query),
  ),
  endpoint(
    {
      method: "get",
      path: "/bus-notices/{id}",
      summary: "One service notice",
      access: "staff",
      params: idParamsSchema,
      reply: busNoticeSchema,
    },
    ({ deps, params }) => readNotice(deps, params.id),
  ),
  endpoint(
    {
      method: "post",
      path: "/bus-notices",
      summary: "Add a service notice",
      access: "staff",
      body: busNoticeDraftSchema,
      reply: busNoticeSchema,
      status: 201,
    },
    ({ deps, caller, body }) => createNotice(deps, caller, body),
  ),
  endpoint(
    {
      method: "put",
      path: "/bus-notices/{id}",
      summary: "Edit a service notice",
      access: "staff",
      params: idParamsSchema,
      body: busNoticeDraftSchema,
      reply: busNoticeSchema,
    },
    ({ deps, caller, params, body }) => changeNotice(deps, caller, params.id, body),
  ),
  endpoint(
    {
      method: "delete",
      path: "/bus-notices/{id}",
      summary: "Delete a service notice",
      access: "staff",
      params: idParamsSchema,
    },
    ({ deps, caller, params }) => deleteNotice(deps, caller, params.id),
  ),
]
