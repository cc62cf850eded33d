import AppText from "components/AppText/AppText"
import IconTile from "components/IconTile/IconTile"
import type { ReactElement, ReactNode } from "react"
import { Modal, ScrollView, View } from "react-native"
import type { Icon } from "types/icon"

export type DialogProps = {
  open: boolean
  onClose: () => void
  title: string
  text?: string
  icon?: Icon
  children?: ReactNode
}

const Dialog = ({ open, onClose, title, text, icon, children }: DialogProps): ReactElement => (
  <Modal
    visible={open}
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    aria-label={title}
    onRequestClose={onClose}
  >
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="bg-ink/50"
      contentContainerClassName="grow justify-center px-5 py-14"
    >
      <View className="w-full max-w-[350px] gap-4 self-center rounded-card bg-surface p-5">
        <View className="items-center gap-3">
          {icon && <IconTile icon={icon} />}
          <AppText role="heading" variant="header" className="text-center">
            {title}
          </AppText>
          {text ? (
            <AppText variant="secondary" weight={500} tone="muted" className="text-center">
              {text}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
    </ScrollView>
  </Modal>
)

export default Dialog
