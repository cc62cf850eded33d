import { type BusNotice, busNoticeDraftSchema } from "@meydan/contracts"
import BilingualText from "components/BilingualText/BilingualText"
import EditorScreen from "components/EditorScreen/EditorScreen"
import { useAppForm } from "hooks/useAppForm"
import { useBusLines, useBusStops } from "hooks/useBusNetwork"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useToday } from "screens/transit/hooks/useBusClock"
import { useBusWords } from "screens/transit/hooks/useBusWords"
import { useDeleteBusNoticeMutation, useSaveBusNoticeMutation } from "services/api/transitStaff"
import DateRangeFields from "./DateRangeFields"
import TargetField from "./TargetField"

const EMPTY_DRAFT = { title: "", titleEn: "", body: "", bodyEn: "", lineIds: [], stopIds: [] }

const NoticeForm = ({ notice }: { notice?: BusNotice }): ReactElement => {
  const { t } = useTranslation()
  const words = useBusWords()
  const today = useToday()
  const linesQuery = useBusLines()
  const stopsQuery = useBusStops()
  const [saveNotice] = useSaveBusNoticeMutation()
  const [deleteNotice] = useDeleteBusNoticeMutation()
  const form = useAppForm(
    busNoticeDraftSchema,
    notice ?? { ...EMPTY_DRAFT, firstDay: today, lastDay: today },
  )
  const { control } = form

  return (
    <EditorScreen
      title={t(notice ? "service_notice_edit" : "service_notice_new")}
      form={form}
      saveLabel={t(notice ? "save" : "editor_publish")}
      onSave={(draft) => saveNotice({ id: notice?.id, draft }).unwrap()}
      deletion={
        notice && {
          question: t("service_notice_delete_title"),
          consequence: t("service_notice_delete_hint"),
          onDelete: () => deleteNotice(notice.id).unwrap(),
        }
      }
    >
      <BilingualText
        control={control}
        name="title"
        label={t("service_notice_title")}
        hint={t("service_notice_title_hint")}
      />
      <TargetField
        control={control}
        name="lineIds"
        label={t("service_notice_lines")}
        query={linesQuery}
        getDescription={({ longName }) => longName}
      />
      <TargetField
        control={control}
        name="stopIds"
        label={t("service_notice_stops")}
        hint={t("service_notice_targets_hint")}
        query={stopsQuery}
        getDescription={words.side}
      />
      <DateRangeFields control={control} />
      <BilingualText
        optional
        multiline
        control={control}
        name="body"
        label={t("service_notice_body")}
      />
    </EditorScreen>
  )
}

export default NoticeForm
