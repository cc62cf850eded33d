import "@expo/metro-runtime"
import "./page.css"
import { setWasmUrl } from "@lottiefiles/dotlottie-react"
import lottiePlayer from "@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm"
import App from "App"
import { registerRootComponent } from "expo"
import { loadAsync } from "expo-font"
import { fonts } from "theme"
import bold from "../../src/assets/fonts/Montserrat-Bold.ttf"
import medium from "../../src/assets/fonts/Montserrat-Medium.ttf"
import regular from "../../src/assets/fonts/Montserrat-Regular.ttf"
import semibold from "../../src/assets/fonts/Montserrat-SemiBold.ttf"
import Desk from "./panel/Desk"
import { startPhone } from "./phone"

const WIDE_ENOUGH_FOR_THE_PANEL = 800

// Lottie would otherwise fetch its player from a CDN.
setWasmUrl(lottiePlayer)

const start = async (): Promise<void> => {
  await loadAsync({
    [fonts.regular]: regular,
    [fonts.medium]: medium,
    [fonts.semibold]: semibold,
    [fonts.bold]: bold,
  })
  // A wide window shows the panel, and this same page in a phone-sized frame beside it.
  if (window.innerWidth >= WIDE_ENOUGH_FOR_THE_PANEL) return registerRootComponent(Desk)
  const core = await startPhone()
  registerRootComponent(() => <App core={core} />)
}

void start()
