import {
  type FeedItem,
  type FeedType,
  type Page,
  type Post,
  POST_PATHS,
  type PostContent,
  type PostRef,
  type PostType,
  type WeekTogether,
} from "@meydan/contracts"
import { api, type Cursor, keptOffline, pagedByCursor } from "./base"
import { saving } from "./saving"

export type FeedFilter = FeedType | "all"

export const feedApi = api.enhanceEndpoints({ addTagTypes: ["Feed", "Together"] }).injectEndpoints({
  endpoints: (build) => ({
    feed: build.infiniteQuery<Page<FeedItem>, FeedFilter, Cursor>({
      ...keptOffline,
      ...pagedByCursor,
      query: ({ queryArg: type, pageParam: cursor }) => ({
        url: "/feed",
        params: { cursor, type: type === "all" ? undefined : type },
      }),
      providesTags: ["Feed"],
    }),
    feedPost: build.query<Post, PostRef>({
      query: ({ type, id }) => `${POST_PATHS[type]}/${encodeURIComponent(id)}`,
      providesTags: ["Feed"],
    }),
    savePost: build.mutation<Post, { type: PostType; id?: string; content: PostContent }>({
      query: ({ type, id, content }) => saving(POST_PATHS[type], id, content),
      invalidatesTags: ["Feed"],
    }),
    deletePost: build.mutation<void, PostRef>({
      query: ({ type, id }) => ({ method: "delete", url: `${POST_PATHS[type]}/${id}` }),
      invalidatesTags: ["Feed"],
    }),
    weekTogether: build.query<WeekTogether, void>({
      ...keptOffline,
      query: () => "/together",
      providesTags: ["Together"],
    }),
  }),
})

export const {
  useFeedInfiniteQuery,
  useFeedPostQuery,
  useSavePostMutation,
  useDeletePostMutation,
  useWeekTogetherQuery,
} = feedApi
