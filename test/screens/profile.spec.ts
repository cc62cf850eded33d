import { scene } from "../browser/scene.ts"

const press = (key) => (page, t) => page.getByRole("button", { name: t(key) }).click()

scene("profile-guest", { open: "profile" })
scene("profile", { as: "staff", open: "profile", states: true })
scene("profile-language", { open: "profile", steps: press("profile_language") })
scene("profile-name", { as: "donor", open: "profile", steps: press("name_label") })
scene("profile-sign-out", { as: "donor", open: "profile", steps: press("sign_out") })
scene("profile-removal", { as: "merchant", open: "profile", steps: press("removal_title") })
scene("privacy", { open: "privacy" })
