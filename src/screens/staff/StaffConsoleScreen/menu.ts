import Activity from "lucide-react-native/icons/activity"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import Droplet from "lucide-react-native/icons/droplet"
import Images from "lucide-react-native/icons/images"
import Landmark from "lucide-react-native/icons/landmark"
import ListChecks from "lucide-react-native/icons/list-checks"
import Megaphone from "lucide-react-native/icons/megaphone"
import Newspaper from "lucide-react-native/icons/newspaper"
import Pill from "lucide-react-native/icons/pill"
import ScrollText from "lucide-react-native/icons/scroll-text"
import Store from "lucide-react-native/icons/store"
import Ticket from "lucide-react-native/icons/ticket"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"

export const STAFF_MENU = [
  {
    title: "staff_group_queues",
    rows: [
      { link: "staff/blood", label: "staff_menu_blood", icon: Droplet },
      { link: "staff/requests", label: "staff_menu_requests", icon: Megaphone },
    ],
  },
  {
    title: "staff_group_content",
    rows: [
      { link: "staff/news", label: "staff_menu_news", icon: Newspaper },
      { link: "staff/events", label: "staff_menu_events", icon: CalendarDays },
      { link: "staff/stories", label: "staff_menu_stories", icon: Images },
      { link: "staff/places", label: "staff_menu_places", icon: Landmark },
      { link: "staff/pharmacies", label: "staff_menu_pharmacies", icon: Pill },
    ],
  },
  {
    title: "staff_group_buses",
    rows: [
      { link: "staff/notices", label: "staff_menu_notices", icon: TriangleAlert },
      { link: "staff/feed-health", label: "staff_menu_feed_health", icon: Activity },
    ],
  },
  {
    title: "staff_group_rewards",
    rows: [
      { link: "staff/tasks", label: "staff_menu_tasks", icon: ListChecks },
      { link: "staff/campaigns", label: "staff_menu_campaigns", icon: Ticket },
      { link: "staff/merchants", label: "staff_menu_merchants", icon: Store },
    ],
  },
  {
    title: "staff_group_records",
    rows: [{ link: "staff/log", label: "staff_menu_log", icon: ScrollText }],
  },
] as const
