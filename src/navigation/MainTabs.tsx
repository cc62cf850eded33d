import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ComponentType, ReactElement } from "react"
import BottomBar from "./BottomBar"
import { tabs } from "./tabs"

const Tabs = createBottomTabNavigator()

const MainTabs = (): ReactElement => (
  <Tabs.Navigator
    screenOptions={{ headerShown: false, animation: "fade" }}
    tabBar={(props) => <BottomBar {...props} />}
  >
    {Object.entries(tabs).map(([name, { component }]) => (
      <Tabs.Screen key={name} name={name} component={component as ComponentType} />
    ))}
  </Tabs.Navigator>
)

export default MainTabs
