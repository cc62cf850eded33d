import {
  DAY,
  type Day,
  MINUTE,
  type Point,
  type PrayerTimes,
  type TownTime,
} from "@meydan/contracts"
import { clamp } from "../../core/math.ts"

const RADIANS_PER_DEGREE = Math.PI / 180
const MINUTES_PER_DEGREE = 4
const MINUTES_PER_DAY = DAY / MINUTE
const J2000_EPOCH_MS = Date.parse("2000-01-01T12:00:00Z")

/** Solar altitudes in degrees. `horizon` allows for refraction and the sun's radius. */
const ALTITUDES = { imsak: -18, horizon: -0.833, yatsi: -17 }
const IKINDI_SHADOW_FACTOR = 1

/** Diyanet's safety margins (temkin), in minutes. */
const MARGINS = { gunes: -7, ogle: 5, ikindi: 4, aksam: 7 }

// Trigonometry in degrees.
const sin = (degrees: number): number => Math.sin(degrees * RADIANS_PER_DEGREE)
const cos = (degrees: number): number => Math.cos(degrees * RADIANS_PER_DEGREE)
const tan = (degrees: number): number => Math.tan(degrees * RADIANS_PER_DEGREE)
const toDegrees = (radians: number): number => radians / RADIANS_PER_DEGREE

const wrapMinutes = (minutes: number): number =>
  ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY

/** The standard low-precision solar coordinates at 0h UT, in degrees (modulo 360). */
const computeSolarPosition = (day: Day): { declination: number; equationOfTime: number } => {
  const daysSinceJ2000 = (Date.parse(day) - J2000_EPOCH_MS) / DAY
  const meanAnomaly = 357.529 + 0.98560028 * daysSinceJ2000
  const meanLongitude = 280.459 + 0.98564736 * daysSinceJ2000
  const longitude = meanLongitude + 1.915 * sin(meanAnomaly) + 0.02 * sin(2 * meanAnomaly)
  const obliquity = 23.439 - 0.00000036 * daysSinceJ2000
  const rightAscension = toDegrees(Math.atan2(cos(obliquity) * sin(longitude), cos(longitude)))
  return {
    declination: toDegrees(Math.asin(sin(obliquity) * sin(longitude))),
    equationOfTime: meanLongitude - rightAscension,
  }
}

/** Rounds minutes since midnight to `HH:mm`, clamped to the same calendar day. */
const formatMinutes = (minutes: number): string =>
  new Date(clamp(Math.round(minutes), 0, MINUTES_PER_DAY - 1) * MINUTE).toISOString().slice(11, 16)

/** Reproduces Diyanet's published times, which use one solar position for the whole day. */
export const computePrayerTimes = (day: Day, { lat, lng }: Point, time: TownTime): PrayerTimes => {
  const { declination, equationOfTime } = computeSolarPosition(day)
  const utcOffsetMinutes = time.offsetAt(time.instantOf(day, "12:00"))
  const solarNoon = wrapMinutes(
    MINUTES_PER_DAY / 2 - (lng + equationOfTime) * MINUTES_PER_DEGREE + utcOffsetMinutes,
  )

  const getMinutesFromNoon = (altitude: number): number => {
    const cosHourAngle =
      (sin(altitude) - sin(lat) * sin(declination)) / (cos(lat) * cos(declination))
    // Above 48° of latitude the summer sun never sinks to -18°. The clamp gives solar midnight.
    return toDegrees(Math.acos(clamp(cosHourAngle, -1, 1))) * MINUTES_PER_DEGREE
  }
  const noonShadowLength = tan(Math.abs(lat - declination))
  const ikindiAltitude = toDegrees(Math.atan(1 / (IKINDI_SHADOW_FACTOR + noonShadowLength)))

  return {
    imsak: formatMinutes(solarNoon - getMinutesFromNoon(ALTITUDES.imsak)),
    gunes: formatMinutes(solarNoon - getMinutesFromNoon(ALTITUDES.horizon) + MARGINS.gunes),
    ogle: formatMinutes(solarNoon + MARGINS.ogle),
    ikindi: formatMinutes(solarNoon + getMinutesFromNoon(ikindiAltitude) + MARGINS.ikindi),
    aksam: formatMinutes(solarNoon + getMinutesFromNoon(ALTITUDES.horizon) + MARGINS.aksam),
    yatsi: formatMinutes(solarNoon + getMinutesFromNoon(ALTITUDES.yatsi)),
  }
}
