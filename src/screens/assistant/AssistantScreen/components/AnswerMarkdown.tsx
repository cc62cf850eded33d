import AppText from "components/AppText/AppText"
import type { ReactElement } from "react"
import { Text, View } from "react-native"
import Markdown, {
  type ASTNode,
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from "react-native-markdown-display"
import AnswerLink from "./AnswerLink"

// An image would make the phone contact any host that a model names. Tables do not fit a bubble.
const markdownParser = MarkdownIt().disable(["image", "table"])

const getPlainText = (node: ASTNode): string =>
  node.type === "text" ? node.content : node.children.map(getPlainText).join("")

const renderHeading: RenderFunction = (node) => (
  <AppText key={node.key} role="heading" variant="row">
    {getPlainText(node)}
  </AppText>
)

const renderBlocks: RenderFunction = (node, children) => (
  <View key={node.key} className="gap-2">
    {children}
  </View>
)

const RENDER_RULES: RenderRules = {
  body: renderBlocks,
  bullet_list: renderBlocks,
  ordered_list: renderBlocks,
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, renderHeading])),
  paragraph: (node, children) => {
    const [firstInline, secondInline] = node.children.flatMap((textGroup) => textGroup.children)
    const isSingleLink = firstInline?.type === "link" && !secondInline
    return isSingleLink ? (
      <AnswerLink key={node.key} standalone url={String(firstInline.attributes.href)}>
        {getPlainText(firstInline)}
      </AnswerLink>
    ) : (
      <View key={node.key}>{children}</View>
    )
  },
  list_item: (node, children, [list]) => (
    <View key={node.key} className="flex-row gap-2">
      <AppText tone="muted">
        {list?.type === "ordered_list"
          ? `${Number(list.attributes.start ?? 1) + node.index}.`
          : "•"}
      </AppText>
      <View className="flex-1">{children}</View>
    </View>
  ),
  textgroup: (node, children) => <AppText key={node.key}>{children}</AppText>,
  text: (node) => <Text key={node.key}>{node.content}</Text>,
  // The library already starts a new `textgroup` after a hard break.
  hardbreak: () => null,
  // A link that spans a hard break. The default rule would open any URL.
  blocklink: renderBlocks,
  strong: (node, children) => (
    <Text key={node.key} className="font-semibold">
      {children}
    </Text>
  ),
  // The app ships no italic font.
  em: (node, children) => (
    <Text key={node.key} className="text-muted">
      {children}
    </Text>
  ),
  link: (node, children) => (
    <AnswerLink key={node.key} url={String(node.attributes.href)}>
      {children}
    </AnswerLink>
  ),
}

const AnswerMarkdown = ({ markdown }: { markdown: string }): ReactElement => (
  <Markdown markdownit={markdownParser} rules={RENDER_RULES}>
    {markdown}
  </Markdown>
)

export default AnswerMarkdown
