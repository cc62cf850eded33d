const TogetherCard = (): null => null

export default TogetherCard
