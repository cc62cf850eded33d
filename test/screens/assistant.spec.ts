import { askOnPhone, sendQuestion } from "../browser/assistant.ts"
import { scene } from "../browser/scene.ts"
import { askQuestion } from "../support/assistant.ts"

const askStarter = (topic) => (page, t) => askOnPhone(page, t(`assistant_starter_${topic}`))

scene("assistant", { open: "assistant", states: true })
scene("assistant-pharmacy", { as: "donor", open: "assistant", steps: askStarter("pharmacy") })
scene("assistant-bus", {
  as: "donor",
  open: "assistant",
  steps: async (page, t) => {
    await askStarter("sights")(page, t)
    await askStarter("bus")(page, t)
  },
})

scene("assistant-guest-limit", {
  open: "assistant",
  steps: async (page, t) => {
    await askStarter("food")(page, t)
    await askStarter("history")(page, t)
    await askOnPhone(page, "Kordon")
    await sendQuestion(page, t("assistant_starter_events"))
    await page.button(t("sign_in")).waitFor()
  },
})

scene("assistant-failure", {
  as: "donor",
  open: "assistant",
  steps: async (page, t) => {
    await askOnPhone(page, "Başım ağrıyor, hangi ilacı almalıyım?")
    await page.route("**/messages", (route) => route.abort())
    await sendQuestion(page, t("assistant_starter_pharmacy"))
    await page.button(t("retry")).waitFor()
  },
})

scene("assistant-history", {
  as: "donor",
  states: true,
  open: async (server) => {
    const user = await server.as("donor")
    for (const question of [
      "Troya Müzesi’ne hafta sonu toplu taşımayla nasıl gidebilirim acaba?",
      "Burada ne yenir?",
      "iftar kaçta",
    ]) {
      await askQuestion(user, question)
    }
    return "assistant/history"
  },
})
