const FeedScreen = (): null => null

export default FeedScreen
