import { scene } from "../browser/scene.ts"

scene("home-guest", { states: true })
scene("home-donor", { as: "donor", height: 1700 })
