import { scene } from "../browser/scene.ts"

scene("staff-console", { as: "staff", open: "staff", height: 1100, states: true })
scene("staff-console-forbidden", { as: "resident", open: "staff" })
scene("staff-merchants", { as: "staff", open: "staff/merchants", states: true })
scene("staff-log", { as: "staff", open: "staff/log", states: true })
