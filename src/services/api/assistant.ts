import {
  type ChatMessage,
  type ChatThread,
  MAX_PAGE_SIZE,
  type Page,
  type QuestionQuota,
} from "@meydan/contracts"
import { api, type Cursor, pagedByCursor } from "./base"

const assistantApi = api
  .enhanceEndpoints({ addTagTypes: ["QuestionQuota", "ChatThreads", "ChatMessages"] })
  .injectEndpoints({
    endpoints: (build) => ({
      getQuestionQuota: build.query<QuestionQuota, void>({
        query: () => "/assistant/quota",
        providesTags: ["QuestionQuota"],
      }),
      getChatThreads: build.infiniteQuery<Page<ChatThread>, void, Cursor>({
        ...pagedByCursor,
        query: ({ pageParam }) => ({ url: "/assistant/threads", params: { cursor: pageParam } }),
        providesTags: ["ChatThreads"],
      }),
      getChatMessages: build.infiniteQuery<Page<ChatMessage>, string, Cursor>({
        ...pagedByCursor,
        query: ({ queryArg: threadId, pageParam }) => ({
          url: `/assistant/threads/${threadId}/messages`,
          params: { cursor: pageParam, limit: MAX_PAGE_SIZE },
        }),
        providesTags: (_result, _error, id) => [{ type: "ChatMessages", id }],
      }),
      createChatThread: build.mutation<ChatThread, void>({
        query: () => ({ method: "post", url: "/assistant/threads" }),
      }),
      deleteChatThread: build.mutation<void, string>({
        query: (id) => ({ method: "delete", url: `/assistant/threads/${id}` }),
        invalidatesTags: (_result, _error, id) => ["ChatThreads", { type: "ChatMessages", id }],
      }),
    }),
  })

/** Questions are sent outside RTK Query, so their caller dispatches this afterwards. */
export const questionSettledAction = assistantApi.util.invalidateTags([
  "QuestionQuota",
  "ChatThreads",
])

export const {
  useGetQuestionQuotaQuery,
  useGetChatThreadsInfiniteQuery,
  useGetChatMessagesInfiniteQuery,
  useCreateChatThreadMutation,
  useDeleteChatThreadMutation,
} = assistantApi
