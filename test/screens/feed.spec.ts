import { scene } from "../browser/scene.ts"

const newest = (type, path) => async (server) =>
  `${path}/${(await server.guest().get(`/feed?type=${type}`)).body.items[0].id}`

const openStory = (page) => page.text(/vapur keyfi|Crossing the strait/).click()

scene("feed", { open: "feed", states: true })
scene("news-item", { open: newest("news", "news") })
scene("event", { open: newest("event", "events"), states: true })
scene("story", {
  steps: async (page, t) => {
    await openStory(page)
    await page.button(t("story_pause")).click()
  },
})
scene("staff-news", { as: "staff", open: "staff/news", states: true })
scene("staff-news-editor", {
  as: "staff",
  open: "staff/news",
  steps: async (page, t) => {
    await page.button(t("feed_new_news")).click()
    await page.button(t("editor_publish")).click()
  },
})
scene("staff-event-editor", {
  as: "staff",
  open: "staff/events",
  height: 1150,
  steps: (page) => page.text(/türkü akşamı|Folk songs/).click(),
})
scene("staff-stories", { as: "staff", open: "staff/stories" })
scene("staff-story-editor", {
  as: "staff",
  open: "staff/stories",
  steps: async (page, t) => {
    await page.button(t("story_new")).waitFor()
    await openStory(page)
  },
})
scene("staff-event-preview", {
  as: "staff",
  open: "staff/events",
  steps: async (page, t) => {
    await page.text(/türkü akşamı|Folk songs/).click()
    await page.button(t("preview")).click()
  },
})
scene("home-together", { height: 1900 })
