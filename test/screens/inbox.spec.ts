import { scene } from "../browser/scene.ts"

scene("inbox", { as: "donor", open: "inbox", states: true })
scene("alert-settings", { as: "staff", open: "alerts" })
