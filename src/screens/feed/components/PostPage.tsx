import type { PostContent } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import LargePicture from "components/LargePicture/LargePicture"
import PhotoScreen from "components/PhotoScreen/PhotoScreen"
import { useFormat } from "hooks/useFormat"
import type { ReactElement, ReactNode } from "react"
import { FEED_DRAWINGS } from "screens/feed/drawings"
import Byline from "./Byline"
import EventFacts from "./EventFacts"

type Props = {
  post: PostContent & { publishedAt?: string }
  footer?: ReactNode
  updatedAt?: number
  /** Makes it an editor's preview. */
  onClosePreview?: () => void
}

const PostPage = ({ post, onClosePreview, ...screen }: Props): ReactElement => {
  const format = useFormat()
  const type = "venue" in post ? "event" : "news"
  return (
    <PhotoScreen
      {...screen}
      title={format.content(post.title, post.titleEn)}
      picture={
        <LargePicture
          mediaId={post.imageId}
          guarded={onClosePreview !== undefined}
          fallback={FEED_DRAWINGS[type]}
        />
      }
      onLeave={onClosePreview}
    >
      <Byline type={type} publishedAt={post.publishedAt} />
      {"venue" in post && <EventFacts event={post} />}
      <AppText selectable>{format.content(post.body, post.bodyEn)}</AppText>
    </PhotoScreen>
  )
}

export default PostPage
