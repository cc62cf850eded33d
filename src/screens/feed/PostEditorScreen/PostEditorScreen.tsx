import { skipToken } from "@reduxjs/toolkit/query"
import QueryScreen from "components/QueryScreen/QueryScreen"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useFeedPostQuery } from "services/api/feed"
import PostForm from "./components/PostForm"

const PostEditorScreen = ({ route }: ScreenProps<"PostEditor">): ReactElement => {
  const { type, id } = route.params
  const { t } = useTranslation()
  const query = useFeedPostQuery(id ? { type, id } : skipToken)
  if (!id) return <PostForm type={type} />
  return (
    <QueryScreen title={t(`feed_edit_${type}`)} query={query}>
      {(post) => <PostForm type={type} post={post} />}
    </QueryScreen>
  )
}

export default PostEditorScreen
