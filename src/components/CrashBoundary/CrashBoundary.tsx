import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import i18n from "locales/i18n"
import LifeBuoy from "lucide-react-native/icons/life-buoy"
import { Component, type ReactNode } from "react"
import { ScrollView } from "react-native"

type Props = { onCrash: (error: unknown) => void; onRestart: () => void; children: ReactNode }
type State = { crashed: boolean }

/** Reports a crash, and offers a way back in place of a blank screen. */
class CrashBoundary extends Component<Props, State> {
  override state: State = { crashed: false }

  static getDerivedStateFromError(): State {
    return { crashed: true }
  }

  override componentDidCatch(error: unknown): void {
    this.props.onCrash(error)
  }

  restart = (): void => {
    this.props.onRestart()
    this.setState({ crashed: false })
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children
    return (
      <ScrollView className="bg-surface" contentContainerClassName="grow">
        <EmptyState icon={LifeBuoy} title={i18n.t("crash_title")} text={i18n.t("crash_hint")}>
          <Button label={i18n.t("crash_restart")} onPress={this.restart} />
        </EmptyState>
      </ScrollView>
    )
  }
}

export default CrashBoundary
