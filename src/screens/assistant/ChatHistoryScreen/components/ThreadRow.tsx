import type { ChatThread } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import IconButton from "components/IconButton/IconButton"
import Tap from "components/Tap/Tap"
import { useFormat } from "hooks/useFormat"
import Trash from "lucide-react-native/icons/trash"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

type Props = { thread: ChatThread; onOpen: () => void; onDelete: () => void }

const ThreadRow = ({ thread, onOpen, onDelete }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <View className="mx-4 flex-row items-center gap-2 border-b border-hairline">
      <Tap onPress={onOpen} className="flex-1 items-start gap-1 py-3.5">
        <AppText variant="row" weight={600}>
          {thread.title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {format.moment(thread.updatedAt)}
        </AppText>
      </Tap>
      <IconButton
        icon={Trash}
        tone="muted"
        label={t("assistant_delete", { title: thread.title })}
        onPress={onDelete}
      />
    </View>
  )
}

export default ThreadRow
