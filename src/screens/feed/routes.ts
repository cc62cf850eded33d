import type { PostType } from "@meydan/contracts"
import type { Routes } from "navigation/route"
import PostEditorScreen from "./PostEditorScreen/PostEditorScreen"
import PostScreen from "./PostScreen/PostScreen"
import StaffPostsScreen from "./StaffPostsScreen/StaffPostsScreen"
import StaffStoriesScreen from "./StaffStoriesScreen/StaffStoriesScreen"
import StoryEditorScreen from "./StoryEditorScreen/StoryEditorScreen"
import StoryScreen from "./StoryScreen/StoryScreen"

export type FeedParams = {
  NewsItem: { id: string }
  Event: { id: string }
  Story: { id: string }
  StaffNews: undefined
  StaffEvents: undefined
  StaffStories: undefined
  PostEditor: { type: PostType; id?: string }
  StoryEditor: { id: string } | undefined
}

export const feedRoutes: Routes<FeedParams> = {
  NewsItem: { component: PostScreen, path: "news/:id" },
  Event: { component: PostScreen, path: "events/:id" },
  Story: { component: StoryScreen, modal: true },
  StaffNews: {
    component: StaffPostsScreen,
    path: "staff/news",
    access: { for: "staff", title: "feed_filter_news" },
  },
  StaffEvents: {
    component: StaffPostsScreen,
    path: "staff/events",
    access: { for: "staff", title: "feed_filter_event" },
  },
  StaffStories: {
    component: StaffStoriesScreen,
    path: "staff/stories",
    access: { for: "staff", title: "story_list" },
  },
  PostEditor: { component: PostEditorScreen, access: { for: "staff", title: "tab_feed" } },
  StoryEditor: { component: StoryEditorScreen, access: { for: "staff", title: "story_list" } },
}
