import { curved, type Spot, spots } from "./plane.ts"

const ASIAN_SHORE = `30000,27000 23500,22000 17000,15500 11500,10500 8000,7200 5000,5700 2200,5500
  500,5750 -500,5820 -780,5560 -350,5100 0,4300 -80,3400 -260,2600 -200,1900 20,1420 80,1150 10,900
  -160,740 -370,660 -520,510 -650,430 -800,280 -890,90 -910,-100 -820,-260 -790,-480 -720,-780
  -620,-1080 -520,-1340 -300,-1560 -170,-1850 -115,-2300 -135,-2800 -260,-3300 -520,-3800 -950,-4250
  -1600,-4550 -2400,-4600 -3050,-4750 -3350,-5300 -3500,-6300 -4100,-7200 -4500,-8500 -5300,-10200
  -6300,-11900 -8200,-14300 -11000,-15700 -14500,-16000 -17800,-15200 -19000,-16800 -20800,-21000
  -22000,-30000 -22500,-45000`

const EUROPEAN_SHORE = `5000,32000 -8000,24000 -15500,18500 -12700,14500 -11550,10500 -11600,8500
  -12400,6500 -13200,2500 -16500,-3500 -19600,-9000 -20000,-11300 -18700,-11900 -17400,-10800
  -16000,-11050 -13500,-9300 -10000,-6600 -6800,-4000 -4300,-1900 -2900,-780 -2330,-240 -2360,120
  -2440,400 -2560,800 -2790,1300 -3050,1900 -3550,2700 -4010,3500 -4070,4200 -4050,5000 -4450,6000
  -4200,6650 -3200,6600 -1500,7500 1500,8300 5000,10500 10000,15500 18000,24000 24000,31000`

export const sea: Spot[] = [
  ...curved(spots(ASIAN_SHORE), 80),
  ...spots("-60000,-45000 -60000,32000"),
  ...curved(spots(EUROPEAN_SHORE), 80),
]

export const strait = { name: "Çanakkale Boğazı", at: spots("-1600,-700 -1700,3800") }

export const river = {
  name: "Sarıçay",
  line: curved(
    spots(`-900,-220 -700,-245 -435,-310 -80,-385 330,-295 700,-220 910,-205 1500,-215 2100,-260
      2700,-430 3600,-560 5000,-1100 7000,-1300 9500,-2400`),
    60,
  ),
}

export const runway = spots("1080,-1640 2150,-450")

/** Greens on the shore, which no avenue encloses. The sea is drawn over their outer edge. */
export const shoreParks = {
  "Çimenlik Parkı": spots("-690,70 -680,-160 -860,-210 -930,-80 -900,110"),
  "Hamidiye Tabyaları": spots("-350,-760 -330,-1170 -210,-1360 -300,-1580 -560,-1360 -720,-800"),
  "Namazgâh Tabyası": spots("-2570,120 -2620,-230 -2700,-600 -2280,-280 -2330,140"),
  "Barbaros Plajı": spots(
    "-210,-1360 -90,-1850 -40,-2300 -60,-2800 -170,-2800 -210,-1850 -320,-1560",
  ),
}

/** The land between the avenues around each of these spots is left green. */
export const parks: Record<string, Spot> = {
  "Halk Bahçesi": [-150, 500],
  "Özgürlük Parkı": [680, 1560],
  "Kent Ormanı": [2050, 750],
}

/** `block` is the most square metres between streets. */
export const neighbourhoods: { name: string; at: Spot; block: number }[] = [
  { name: "Kemalpaşa", at: [-500, 160], block: 5500 },
  { name: "Fevzipaşa", at: [-540, -110], block: 5000 },
  { name: "Namık Kemal", at: [-220, -170], block: 6500 },
  { name: "İsmetpaşa", at: [480, 80], block: 11_000 },
  { name: "Cevatpaşa", at: [640, 880], block: 12_000 },
  { name: "Esenler", at: [1200, 1850], block: 19_000 },
  { name: "Sanayi", at: [2100, 90], block: 32_000 },
  { name: "Barbaros", at: [170, -1120], block: 12_000 },
  { name: "Yeni Mahalle", at: [560, -2650], block: 20_000 },
  { name: "Terzioğlu Kampüsü", at: [600, -3750], block: 60_000 },
  { name: "Boğazkent", at: [-480, -4050], block: 20_000 },
  { name: "Hamidiye", at: [-50, -5450], block: 30_000 },
  { name: "Kepez", at: [-1400, -5100], block: 18_000 },
  { name: "Kilitbahir", at: [-2740, 420], block: 11_000 },
  { name: "Eceabat", at: [-4480, 4250], block: 17_000 },
]
