const StoryStrip = (): null => null

export default StoryStrip
