import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useAppSelector } from "hooks/useStore"
import type { ComponentType, ReactElement } from "react"
import OnboardingScreen from "screens/entry/OnboardingScreen/OnboardingScreen"
import AccessGate from "./AccessGate"
import MainTabs from "./MainTabs"
import { routes } from "./routes"

const Stack = createNativeStackNavigator()

// Onboarding stands where the tabs will, so a link opened on a first launch has a way back to it.
const Main = (): ReactElement =>
  useAppSelector((state) => state.settings.onboarded) ? <MainTabs /> : <OnboardingScreen />

const RootNavigator = (): ReactElement => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Main" component={Main} />
    {Object.entries(routes).map(([name, { component, modal, access }]) => (
      <Stack.Screen
        key={name}
        name={name}
        component={component as ComponentType}
        // A native modal would cover the sheets and toasts, which are drawn beside the navigator.
        options={modal ? { animation: "slide_from_bottom" } : undefined}
        layout={({ children, route }) => (
          // A link to another record reuses the open screen, which must not keep the last one's state.
          <AccessGate key={(route.params as { id?: string } | undefined)?.id} access={access}>
            {children}
          </AccessGate>
        )}
      />
    ))}
  </Stack.Navigator>
)

export default RootNavigator
