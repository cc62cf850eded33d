import { act, createElement, createRef, useImperativeHandle } from "react"
import { create } from "react-test-renderer"
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest"
import { toViewport } from "../../../src/device/native/map/geometry"
import NativeMap from "../../../src/device/native/map/NativeMap"

const Platform = vi.hoisted(() => ({ OS: "android" }))
const commands = vi.hoisted(() => ({
  animateToRegion: vi.fn(),
  animateCamera: vi.fn(),
  setCoordinates: vi.fn(),
  redraw: vi.fn(),
}))

vi.mock("react-native", () => ({
  Platform,
  PixelRatio: { get: () => 3 },
  View: "View",
  StyleSheet: {},
}))
vi.mock("react-native-maps", () => {
  const createHost =
    (type) =>
    ({ ref, ...props }) => {
      useImperativeHandle(ref, () => commands)
      return createElement(type, props)
    }
  return { default: createHost("MapView"), Marker: createHost("Marker"), Polyline: "Polyline" }
})

vi.stubGlobal("IS_REACT_ACT_ENVIRONMENT", true)
vi.stubGlobal("IS_REACT_NATIVE_TEST_ENVIRONMENT", true)
vi.stubGlobal("requestAnimationFrame", (callback) => setTimeout(callback, 16))
vi.stubGlobal("cancelAnimationFrame", (timer) => clearTimeout(timer))

const SIZE = { width: 400, height: 800 }
const CENTRE = { lat: 40, lng: 26 }
const mapRef = createRef()
let renderer

const createMap = (props) =>
  createElement(NativeMap, { ref: mapRef, initialFocus: { centre: CENTRE, zoom: 15 }, ...props })

const getProps = (type) => renderer.root.findAllByType(type)[0].props

const updateMap = (props) => act(() => renderer.update(createMap(props)))

const advanceTime = (durationMs) => act(() => void vi.advanceTimersByTime(durationMs))

const renderMap = (props, { isReady = true } = {}) => {
  act(() => void (renderer = create(createMap(props))))
  act(() => getProps("View").onLayout({ nativeEvent: { layout: SIZE } }))
  if (isReady) act(() => getProps("MapView").onMapReady())
}

const showFocus = (focus) => {
  act(() => mapRef.current.show(focus))
  advanceTime(16)
}

const getAnimatedViewport = () => toViewport(commands.animateToRegion.mock.lastCall[0], SIZE)

const createMarkers = (overrides) => [
  { id: "bus", point: CENTRE, look: "north", view: createElement("Bus"), ...overrides },
]

beforeEach(() => void vi.resetAllMocks().useFakeTimers())
afterEach(() => {
  act(() => renderer.unmount())
  vi.useRealTimers()
})

describe("camera", () => {
  it("opens on a region as wide as the zoom level implies", () => {
    renderMap({ initialFocus: { centre: CENTRE, zoom: 10 } })
    // A 256-point tile spans 0.3515625 degrees at zoom 10.
    expect(getProps("MapView").initialRegion.longitudeDelta).toBeCloseTo((400 / 256) * 0.3515625)
  })

  it("reports the viewport once the map is ready", () => {
    const onViewportChange = vi.fn()
    renderMap({ onViewportChange })
    expect(onViewportChange).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({ centre: CENTRE, zoom: 15 }),
    )
  })

  it("defers a move until the map is ready", () => {
    renderMap({}, { isReady: false })
    showFocus({ centre: CENTRE, zoom: 17 })
    expect(commands.animateToRegion).not.toHaveBeenCalled()
    act(() => getProps("MapView").onMapReady())
    advanceTime(16)
    expect(getAnimatedViewport().zoom).toBeCloseTo(17)
  })

  it("keeps the zoom when the focus has none", () => {
    renderMap()
    showFocus({ centre: CENTRE })
    expect(commands.animateCamera.mock.lastCall[0]).toEqual({
      center: { latitude: 40, longitude: 26 },
    })
  })

  it("fits points inside a 40-point margin", () => {
    renderMap()
    showFocus({ points: [CENTRE, { lat: 40, lng: 26.32 }] })
    expect(getAnimatedViewport()).toMatchObject({
      southWest: { lng: expect.closeTo(25.96) },
      northEast: { lng: expect.closeTo(26.36) },
    })
  })

  it("limits the zoom for a single point", () => {
    renderMap()
    showFocus({ points: [CENTRE] })
    expect(getAnimatedViewport().zoom).toBeCloseTo(17)
  })

  it.each([
    { elapsedMs: 100, expected: 2 },
    { elapsedMs: 1000, expected: 1 },
  ])("restarts a move only if padding interrupts it: $elapsedMs ms", ({ elapsedMs, expected }) => {
    renderMap()
    showFocus({ centre: CENTRE, zoom: 16 })
    advanceTime(elapsedMs)
    updateMap({ padding: { top: 0, bottom: 300 } })
    advanceTime(16)
    expect(commands.animateToRegion).toHaveBeenCalledTimes(expected)
  })

  it("never lets padding cover the whole map", () => {
    renderMap({ padding: { top: 200, bottom: 800 } })
    const { top, bottom } = getProps("MapView").mapPadding
    expect(top + bottom).toBeLessThan(SIZE.height)
  })
})

describe("gestures", () => {
  const event = { nativeEvent: { coordinate: { latitude: 40, longitude: 26 } } }

  it("reports a tap's point", () => {
    const onPress = vi.fn()
    renderMap({ onPress })
    getProps("MapView").onPress(event)
    expect(onPress).toHaveBeenCalledWith(CENTRE)
  })

  it("ignores the map tap that follows a marker tap", () => {
    const onPress = vi.fn()
    renderMap({ onPress })
    getProps("MapView").onMarkerPress(event)
    advanceTime(350)
    getProps("MapView").onPress(event)
    expect(onPress).not.toHaveBeenCalled()
  })

  it("reports one pan for a continuous drag", () => {
    const onPan = vi.fn()
    renderMap({ onPan })
    getProps("MapView").onPanDrag(event)
    getProps("MapView").onPanDrag(event)
    expect(onPan).toHaveBeenCalledOnce()
  })

  it("reports where a draggable pin is dropped", () => {
    const onDragEnd = vi.fn()
    renderMap({ markers: createMarkers({ onDragEnd }) })
    expect(getProps("Marker").draggable).toBe(true)
    getProps("Marker").onDragEnd(event)
    expect(onDragEnd).toHaveBeenCalledWith(CENTRE)
  })
})

describe("markers", () => {
  const moveMarker = (lat, glide) =>
    updateMap({ markers: createMarkers({ point: { lat, lng: 26 }, glide }) })

  const getLatitude = () => commands.setCoordinates.mock.lastCall[0].latitude

  beforeEach(() => {
    renderMap({ markers: createMarkers() })
    advanceTime(1000)
    commands.redraw.mockClear()
  })

  it.each([
    { glide: 0, elapsedMs: 0, expected: 41 },
    { glide: 10_000, elapsedMs: 5000, expected: 40.5 },
    { glide: 10_000, elapsedMs: 20_000, expected: 41 },
  ])(
    "is at $expected after $elapsedMs ms of a $glide ms glide",
    ({ glide, elapsedMs, expected }) => {
      moveMarker(41, glide)
      advanceTime(elapsedMs)
      expect(getLatitude()).toBe(expected)
    },
  )

  it("continues from its current position when a glide is interrupted", () => {
    moveMarker(41, 10_000)
    advanceTime(5000)
    moveMarker(42.5, 10_000)
    advanceTime(5000)
    expect(getLatitude()).toBe(41.5)
  })

  it("is not redrawn when it only moves", () => {
    moveMarker(41, 10_000)
    advanceTime(10_000)
    expect(getProps("Marker").tracksViewChanges).toBe(false)
    expect(commands.redraw).not.toHaveBeenCalled()
  })

  it("is redrawn once when its look changes", () => {
    updateMap({ markers: createMarkers({ look: "east" }) })
    advanceTime(1000)
    expect(commands.redraw).toHaveBeenCalledOnce()
  })

  it("puts a pin's tip on its point on both Google Maps and Apple Maps", () => {
    updateMap({ markers: createMarkers({ anchor: "bottom" }) })
    const content = renderer.root.findByType("Marker").findByType("View")
    act(() => content.props.onLayout({ nativeEvent: { layout: { height: 44 } } }))
    expect(getProps("Marker")).toMatchObject({ anchor: { y: 1 }, centerOffset: { y: -22 } })
  })
})
