import { scene } from "../browser/scene.ts"

const chooseLanguage = (page, t) => page.button(t("language_name")).click()

const askForCode = async (page, t) => {
  await page.field(t("sign_in_phone_label")).fill("532 123 45 67")
  await page.button(t("sign_in_send")).click()
  await page.field(t("sign_in_code_label")).fill("042")
}

scene("onboarding-language", { lang: null })
scene("onboarding-position", { lang: null, steps: chooseLanguage })
scene("onboarding-account", {
  lang: null,
  steps: async (page, t) => {
    await chooseLanguage(page, t)
    await page.button(t("onboarding_position_allow")).click()
  },
})
scene("sign-in-address", { open: "sign-in" })
scene("sign-in-code", { open: "sign-in", steps: askForCode })
scene("sign-in-name", {
  open: "sign-in",
  steps: async (page, t, server) => {
    await askForCode(page, t)
    const { text } = server.sent.find(({ to }) => to === "+905321234567")
    await page.field(t("sign_in_code_label")).fill(text.match(/\d{6}/)[0])
    await page.button(t("sign_in")).click()
    await page.field(t("name_label")).waitFor()
  },
})
