const PointsPill = (): null => null

export default PointsPill
