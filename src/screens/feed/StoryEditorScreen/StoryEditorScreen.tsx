import { STORY_HOURS, storyContentSchema } from "@meydan/contracts"
import BilingualText from "components/BilingualText/BilingualText"
import EditorScreen from "components/EditorScreen/EditorScreen"
import FormPicture from "components/FormPicture/FormPicture"
import Notice from "components/Notice/Notice"
import GuardedImage from "components/Picture/GuardedImage"
import { useAppForm } from "hooks/useAppForm"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import StoryFrame from "screens/feed/components/StoryFrame"
import { FEED_DRAWINGS } from "screens/feed/drawings"
import { useDeleteStoryMutation, useSaveStoryMutation, useStoriesQuery } from "services/api/stories"

const BLANK = { imageId: "", caption: "", captionEn: "" }

const StoryEditorScreen = ({ route: { params } }: ScreenProps<"StoryEditor">): ReactElement => {
  const { t } = useTranslation()
  const [saveStory] = useSaveStoryMutation()
  const [deleteStory] = useDeleteStoryMutation()
  const [uploading, setUploading] = useState(false)
  const story = useStoriesQuery().data?.find(({ id }) => id === params?.id)
  const form = useAppForm(storyContentSchema, story ?? BLANK)

  return (
    <EditorScreen
      title={t(params ? "story_edit" : "story_new")}
      form={form}
      uploading={uploading}
      saveLabel={t(params ? "save" : "editor_publish")}
      onSave={(content) => saveStory({ id: params?.id, content }).unwrap()}
      preview={(content, close) => (
        <StoryFrame story={content} onClose={close}>
          <GuardedImage
            id={content.imageId}
            size="full"
            fit="contain"
            failed={<FEED_DRAWINGS.story width="100%" height="100%" />}
          />
        </StoryFrame>
      )}
      deletion={
        params && {
          question: t("story_delete_title"),
          consequence: t("story_delete_hint"),
          onDelete: () => deleteStory(params.id).unwrap(),
        }
      }
    >
      <FormPicture
        control={form.control}
        name="imageId"
        label={t("feed_picture")}
        hint={t("story_picture_hint")}
        onBusyChange={setUploading}
      />
      <BilingualText control={form.control} name="caption" label={t("story_caption")} />
      <Notice text={t("story_life", { hours: STORY_HOURS })} />
    </EditorScreen>
  )
}

export default StoryEditorScreen
