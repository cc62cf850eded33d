import { epochOf, SECOND } from "@meydan/contracts"
import type { Device, Reminder } from "device/Device"
import { handOver, surroundings } from "./surroundings"

const replace = (id: string, ...replacement: Reminder[]): Promise<void> => {
  const others = surroundings.conditions().reminders.filter((reminder) => reminder.id !== id)
  return Promise.resolve(surroundings.change({ reminders: [...others, ...replacement] }))
}

setInterval(() => {
  for (const { id, at, title, body, link } of surroundings.conditions().reminders) {
    if (epochOf(at) > Date.now() || !window.phone) continue
    void handOver({ kind: "reminder", text: `${title}: ${body}`, link })
    void replace(id)
  }
}, SECOND)

export const reminders: Device["reminders"] = {
  askPermission: () => Promise.resolve("granted"),
  schedule: (reminder) => replace(reminder.id, reminder),
  cancel: (id) => replace(id),
}
