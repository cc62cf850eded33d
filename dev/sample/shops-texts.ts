import type { CampaignDraft, ShopDraft } from "@meydan/contracts"

export type SampleShop = {
  /** The owner's login, and their name. */
  owner: [string, string]
  picture: string
  page: Omit<ShopDraft, "pictureId">
  offers: (Omit<CampaignDraft, "pictureId" | "validUntil"> & {
    hoursAgo: number
    picture?: string
  })[]
}

/** The merchant test login's own. */
export const TEA_GARDEN: SampleShop = {
  owner: ["merchant", "Hasan Çelik"],
  picture: "tea",
  page: {
    name: "Poyraz Çay Bahçesi",
    category: "cafe",
    address: "Kordon Boyu No: 12, Merkez",
    openingHours: "07.30–23.00",
    point: { lat: 40.1511, lng: 26.4047 },
  },
  offers: [
    {
      title: "Bir bardak çay",
      titleEn: "A glass of tea",
      description: "Boğaz'a karşı, ince belli bardakta taze demlenmiş çay.",
      descriptionEn: "Freshly brewed tea in a tulip glass, facing the strait.",
      pointsCost: 60,
      limitPerPerson: 5,
      stock: 200,
      hoursAgo: 8 * 24,
    },
    {
      title: "İki kişilik Türk kahvesi",
      titleEn: "Turkish coffee for two",
      description: "Közde pişmiş iki kahve; yanında lokum ve vapur manzarası.",
      descriptionEn:
        "Two coffees brewed over embers, with Turkish delight and a view of the ferry.",
      pointsCost: 120,
      limitPerPerson: 1,
      stock: 40,
      hoursAgo: 2,
      picture: "coffee",
    },
  ],
}

export const OTHER_SHOPS: SampleShop[] = [
  {
    owner: ["baker", "Nermin Aydın"],
    picture: "bakery",
    page: {
      name: "Susam Taş Fırın",
      category: "food",
      address: "Çarşı Caddesi No: 41, Merkez",
      openingHours: "06.30–20.00",
      point: { lat: 40.147, lng: 26.4049 },
    },
    offers: [
      {
        title: "Sıcak simit ve ayran",
        titleEn: "A warm simit and ayran",
        description: "Taş fırından yeni çıkmış bol susamlı simit, yanında soğuk ayran.",
        descriptionEn: "A sesame ring straight from the stone oven, with a cold ayran.",
        pointsCost: 100,
        limitPerPerson: 2,
        stock: 120,
        hoursAgo: 5,
      },
    ],
  },
  {
    owner: ["icecream", "Kemal Aksoy"],
    picture: "icecream",
    page: {
      name: "Yakamoz Dondurma",
      category: "food",
      address: "Yalı Caddesi No: 7, Merkez",
      openingHours: "11.00–24.00",
      point: { lat: 40.1484, lng: 26.4018 },
    },
    offers: [
      {
        title: "İki top dondurma",
        titleEn: "Two scoops of ice cream",
        description: "Keçi sütünden günlük dondurma. Karadutlu ve sakızlıyı deneyin.",
        descriptionEn: "Made daily from goat's milk. Try the mulberry and the mastic.",
        pointsCost: 200,
        limitPerPerson: 1,
        stock: 60,
        hoursAgo: 27,
      },
    ],
  },
  {
    owner: ["bookseller", "Selin Koç"],
    picture: "bookshop",
    page: {
      name: "Mürekkep Sahaf",
      category: "shopping",
      address: "Fetvane Sokak No: 18, Merkez",
      openingHours: "10.00–19.00",
      point: { lat: 40.148, lng: 26.4028 },
    },
    offers: [
      {
        title: "Bir kitapta %25 indirim",
        titleEn: "25% off a book",
        description: "Yeni ya da ikinci el, seçtiğiniz bir kitapta geçerlidir.",
        descriptionEn: "For one book of your choice, new or second-hand.",
        pointsCost: 150,
        limitPerPerson: 1,
        stock: null,
        hoursAgo: 52,
      },
    ],
  },
  {
    owner: ["potter", "İsmail Eren"],
    picture: "ceramics",
    page: {
      name: "Kırmızı Çamur Atölyesi",
      category: "culture",
      address: "İnönü Caddesi No: 63, Merkez",
      openingHours: "10.00–18.00",
      point: { lat: 40.1489, lng: 26.4089 },
    },
    offers: [
      {
        title: "Çömlek atölyesinde bir saat",
        titleEn: "An hour at the potter's wheel",
        description: "Usta eşliğinde kendi kâsenizi yapın; fırınlandıktan sonra sizin olsun.",
        descriptionEn: "Throw a bowl with the potter's help, and keep it once it is fired.",
        pointsCost: 600,
        limitPerPerson: 1,
        stock: 8,
        hoursAgo: 75,
      },
    ],
  },
]
