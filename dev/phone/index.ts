import { registerApp } from "device/native/registerApp"
import { localPush } from "./localPush"

registerApp({ createPushService: localPush })
