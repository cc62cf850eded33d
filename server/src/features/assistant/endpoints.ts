import {
  chatMessageSchema,
  chatThreadSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
  questionQuotaSchema,
  questionSchema,
} from "@meydan/contracts"
import { endpoint } from "../../http/endpoint.ts"
import { acceptQuestion } from "./ask.ts"
import { streamAnswerEvents } from "./event-stream.ts"
import { getQuestionQuota } from "./limits.ts"
import { listMessages } from "./messages.ts"
import { ownerHeadersSchema, resolveOwner } from "./owner.ts"
import { createThread, deleteThread, listThreads, requireThread } from "./threads.ts"

export const endpoints = [
  endpoint(
    {
      method: "get",
      path: "/assistant/quota",
      summary: "How many questions the caller has left today",
      access: "anyone",
      headers: ownerHeadersSchema,
      reply: questionQuotaSchema,
    },
    async (call) => getQuestionQuota(call.deps, await resolveOwner(call)),
  ),
  endpoint(
    {
      method: "post",
      path: "/assistant/threads",
      summary: "Start a chat",
      access: "anyone",
      headers: ownerHeadersSchema,
      reply: chatThreadSchema,
      status: 201,
    },
    async (call) => createThread(call.deps, await resolveOwner(call)),
  ),
  endpoint(
    {
      method: "get",
      path: "/assistant/threads",
      summary: "The caller's chats, most recently used first",
      access: "anyone",
      headers: ownerHeadersSchema,
      query: pageQuerySchema,
      reply: pageSchema(chatThreadSchema),
    },
    async (call) => listThreads(call.deps, await resolveOwner(call), call.query),
  ),
  endpoint(
    {
      method: "delete",
      path: "/assistant/threads/{id}",
      summary: "Delete a chat",
      access: "anyone",
      headers: ownerHeadersSchema,
      params: idParamsSchema,
    },
    async (call) => deleteThread(call.deps, await resolveOwner(call), call.params.id),
  ),
  endpoint(
    {
      method: "get",
      path: "/assistant/threads/{id}/messages",
      summary: "A chat's messages, newest first",
      access: "anyone",
      headers: ownerHeadersSchema,
      params: idParamsSchema,
      query: pageQuerySchema,
      reply: pageSchema(chatMessageSchema),
    },
    async (call) => {
      await requireThread(call.deps, await resolveOwner(call), call.params.id)
      return listMessages(call.deps, call.params.id, call.query)
    },
  ),
  endpoint(
    {
      method: "post",
      path: "/assistant/threads/{id}/messages",
      summary: 'Ask a question. The data of each event is {"text": "<next chunk of Markdown>"}',
      access: "anyone",
      headers: ownerHeadersSchema.extend(idempotencyHeadersSchema.partial().shape),
      params: idParamsSchema,
      body: questionSchema,
      produces: "text/event-stream",
    },
    async (call) => {
      const { deps, params, body, headers, language, c } = call
      const writeAnswer = await acceptQuestion(deps, {
        owner: await resolveOwner(call),
        threadId: params.id,
        question: body.text,
        idempotencyKey: headers["idempotency-key"],
        defaultLanguage: language,
      })
      return streamAnswerEvents(deps, c, language, writeAnswer)
    },
  ),
]
