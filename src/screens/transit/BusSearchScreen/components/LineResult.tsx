import type { BusNotice, Line } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import LineBadge from "components/LineBadge/LineBadge"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import ResultRow from "./ResultRow"

const LineResult = ({ line, notice }: { line: Line; notice?: BusNotice }): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ResultRow
      leading={<LineBadge line={line} />}
      notice={notice}
      onPress={() => navigation.navigate("Line", { id: line.id })}
    >
      <AppText weight={600}>{line.longName || t("bus_line_title", { line: line.name })}</AppText>
    </ResultRow>
  )
}

export default memo(LineResult)
