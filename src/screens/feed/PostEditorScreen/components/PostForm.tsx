import {
  eventContentSchema,
  newsContentSchema,
  type Post,
  type PostContent,
  type PostType,
} from "@meydan/contracts"
import BilingualText from "components/BilingualText/BilingualText"
import EditorScreen from "components/EditorScreen/EditorScreen"
import FormPicture from "components/FormPicture/FormPicture"
import { useAppForm } from "hooks/useAppForm"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import PostPage from "screens/feed/components/PostPage"
import { useDeletePostMutation, useSavePostMutation } from "services/api/feed"
import type { z } from "zod"
import EventFields, { type PostDraft } from "./EventFields"

const SCHEMAS: Record<PostType, z.ZodType<PostContent, PostDraft>> = {
  news: newsContentSchema,
  event: eventContentSchema,
}

const BLANK: PostDraft = {
  title: "",
  titleEn: "",
  body: "",
  bodyEn: "",
  imageId: null,
  startsAt: "",
  endsAt: "",
  venue: "",
}

const PostForm = ({ type, post }: { type: PostType; post?: Post }): ReactElement => {
  const { t } = useTranslation()
  const [savePost] = useSavePostMutation()
  const [deletePost] = useDeletePostMutation()
  const [uploading, setUploading] = useState(false)
  const form = useAppForm(SCHEMAS[type], post ?? BLANK)

  return (
    <EditorScreen
      title={t(post ? `feed_edit_${type}` : `feed_new_${type}`)}
      form={form}
      uploading={uploading}
      saveLabel={t(post ? "save" : "editor_publish")}
      onSave={(content) => savePost({ type, id: post?.id, content }).unwrap()}
      preview={(content, close) => (
        <PostPage post={{ ...content, publishedAt: post?.publishedAt }} onClosePreview={close} />
      )}
      deletion={
        post && {
          question: t(`feed_delete_${type}`),
          consequence: t("feed_delete_hint"),
          onDelete: () => deletePost(post).unwrap(),
        }
      }
    >
      <FormPicture
        optional
        control={form.control}
        name="imageId"
        label={t("feed_picture")}
        onBusyChange={setUploading}
      />
      <BilingualText control={form.control} name="title" label={t("feed_title")} />
      {type === "event" && <EventFields control={form.control} />}
      <BilingualText multiline control={form.control} name="body" label={t("feed_body")} />
    </EditorScreen>
  )
}

export default PostForm
