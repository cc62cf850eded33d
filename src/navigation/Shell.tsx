import { BottomSheetModalProvider } from "@gorhom/bottom-sheet"
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native"
import Toast from "components/Toast/Toast"
import { OpenLinkContext } from "hooks/useOpenLink"
import { type ReactElement, useCallback, useState } from "react"
import AchievementNotifier from "screens/rewards/components/AchievementNotifier"
import EarningCelebration from "screens/rewards/components/EarningCelebration"
import { colors } from "theme"
import Background from "./Background"
import { actionForLink } from "./links"
import RootNavigator from "./RootNavigator"

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.surface, primary: colors.accent },
}

/** The navigator, and what floats over or runs behind every screen. */
const Shell = (): ReactElement => {
  const navigator = useNavigationContainerRef()
  const [ready, setReady] = useState(false)

  const openLink = useCallback(
    (link: string) => {
      const action = actionForLink(link)
      if (action) navigator.dispatch(action)
    },
    [navigator],
  )

  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <OpenLinkContext value={openLink}>
        <BottomSheetModalProvider>
          <RootNavigator />
        </BottomSheetModalProvider>
        <EarningCelebration />
        <AchievementNotifier />
        <Toast />
        {ready && <Background />}
      </OpenLinkContext>
    </NavigationContainer>
  )
}

export default Shell
