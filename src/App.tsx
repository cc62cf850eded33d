import "../global.css"
import CrashBoundary from "components/CrashBoundary/CrashBoundary"
import Launch from "navigation/Launch"
import type { ReactElement } from "react"
import { StatusBar } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { Provider } from "react-redux"
import { PersistGate } from "redux-persist/integration/react"
import { api } from "services/api/base"
import { ServicesContext } from "services/context"
import type { Core } from "store"

/** An entry point builds the core from its device: `<App core={createCore(device)} />`. */
const App = ({ core }: { core: Core }): ReactElement => {
  const { store, persistor, services } = core

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar barStyle="dark-content" />
              <CrashBoundary
                onCrash={services.device.reportCrash}
                onRestart={() => store.dispatch(api.util.resetApiState())}
              >
                <PersistGate persistor={persistor}>
                  <Launch />
                </PersistGate>
              </CrashBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  )
}

export default App
