import assistant from "./assistant.json"
import blood from "./blood.json"
import common from "./common.json"
import daily from "./daily.json"
import entry from "./entry.json"
import feed from "./feed.json"
import games from "./games.json"
import guide from "./guide.json"
import home from "./home.json"
import inbox from "./inbox.json"
import media from "./media.json"
import merchant from "./merchant.json"
import profile from "./profile.json"
import requests from "./requests.json"
import rewards from "./rewards.json"
import routing from "./routing.json"
import shops from "./shops.json"
import staff from "./staff.json"
import tasks from "./tasks.json"
import transit from "./transit.json"
import transitStaff from "./transitStaff.json"

export default {
  ...assistant,
  ...blood,
  ...common,
  ...daily,
  ...entry,
  ...feed,
  ...games,
  ...guide,
  ...home,
  ...inbox,
  ...media,
  ...merchant,
  ...profile,
  ...requests,
  ...rewards,
  ...routing,
  ...shops,
  ...staff,
  ...tasks,
  ...transit,
  ...transitStaff,
}
