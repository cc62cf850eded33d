/** A point farther than this from the centre is outside the town, unless a street or stop is near. */
export const TOWN_RADIUS_METRES = 30_000

/** A walk that starts or ends farther than this from every street is a straight-line estimate. */
export const MAX_SNAP_METRES = 3000

/** A longer gap between a point and its nearest street is a step, labelled as an estimate. */
export const OFF_STREET_METRES = 200

/** The assumed ratio of street distance to straight-line distance, for a walk with no streets. */
export const DETOUR_FACTOR = 1.3

/** 4.5 km/h. */
export const WALKING_METRES_PER_SECOND = 1.25

/** Street data has no sailing times, so a crossing is a typical wait plus a typical speed. */
export const FERRY_WAIT_SECONDS = 15 * 60
const FERRY_METRES_PER_SECOND = 4

/** The longest walk to the first stop, and from the last. */
export const MAX_STOP_WALK_METRES = 1200
export const MAX_TRANSFER_METRES = 400

/** The margin between reaching a stop on a transfer and the next bus's departure. */
export const TRANSFER_BUFFER_SECONDS = 60
export const MAX_RIDES = 4

/** A bus journey must arrive within this many hours of the requested time. */
export const SEARCH_WINDOW_HOURS = 6

/** In place of a short walk, a bus is offered only if it takes under this multiple of the time. */
export const SHORT_WALK_METRES = 1200
export const SHORT_WALK_TIME_FACTOR = 2

export const MAX_QUEUED_SEARCHES = 500

export const getWalkingSeconds = (metres: number): number =>
  Math.round(metres / WALKING_METRES_PER_SECOND)

export const getFerrySeconds = (metres: number): number =>
  FERRY_WAIT_SECONDS + Math.round(metres / FERRY_METRES_PER_SECOND)
