import type { Story, StoryContent } from "@meydan/contracts"
import { api, keptOffline } from "./base"
import { saving } from "./saving"

const storiesApi = api.enhanceEndpoints({ addTagTypes: ["Stories"] }).injectEndpoints({
  endpoints: (build) => ({
    stories: build.query<Story[], void>({
      ...keptOffline,
      query: () => "/stories",
      providesTags: ["Stories"],
    }),
    saveStory: build.mutation<Story, { id?: string; content: StoryContent }>({
      query: ({ id, content }) => saving("/stories", id, content),
      invalidatesTags: ["Stories"],
    }),
    deleteStory: build.mutation<void, string>({
      query: (id) => ({ method: "delete", url: `/stories/${id}` }),
      invalidatesTags: ["Stories"],
    }),
  }),
})

export const { useStoriesQuery, useSaveStoryMutation, useDeleteStoryMutation } = storiesApi
