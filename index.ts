import { registerApp } from "device/native/registerApp"

// To receive pushes, pass the vendor's PushService: `registerApp({ createPushService })`.
registerApp()
