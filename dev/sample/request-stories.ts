import type { NewRequest, RequestStatus } from "@meydan/contracts"
import type { People } from "./people.ts"

type Answer = [hoursAgo: number, toStatus: RequestStatus | null, message: string, picture?: string]

type Story = Omit<NewRequest, "photoIds"> & {
  by: keyof People
  sentHoursAgo: number
  pictures: string[]
  answers: Answer[]
  fixed?: true
}

/** Oldest first, so that their numbers rise with time. */
export const REQUEST_STORIES: Story[] = [
  {
    by: "neighbour",
    sentHoursAgo: 287.3,
    kind: "suggestion",
    category: "parks",
    title: "Parka gölgelik banklar konsun",
    description:
      "Oyun alanının çevresinde oturacak gölge bir yer yok. Yazın beklemek çok zor oluyor.",
    lat: 40.1501,
    lng: 26.4057,
    pictures: ["park"],
    answers: [[262.6, "in_review", "Önerinizi Park ve Bahçeler Müdürlüğüne ilettik."]],
  },
  {
    by: "donor",
    sentHoursAgo: 211.2,
    kind: "suggestion",
    category: "transport",
    title: "Feribot gece de sık kalksın",
    description: "Gece vardiyasından çıkanlar iskelede uzun süre bekliyor. Ek sefer konabilir mi?",
    lat: 40.1502,
    lng: 26.4027,
    pictures: ["ferry"],
    answers: [
      [
        190.4,
        "rejected",
        "Feribot seferlerini belediye düzenlemiyor. Önerinizi işletmeye ilettik.",
      ],
    ],
  },
  {
    by: "neighbour",
    sentHoursAgo: 121.8,
    kind: "problem",
    category: "cleaning",
    title: "Pazar yerinde çöpler kaldı",
    description: "Pazar dağıldıktan sonra kasalar ve poşetler kaldırımda kalmış.",
    lat: 40.1446,
    lng: 26.4113,
    pictures: ["bins"],
    answers: [
      [120.5, "in_review", "Bildiriminizi aldık, teşekkür ederiz."],
      [117.1, "in_progress", "Temizlik ekibimiz yola çıktı."],
      [113.7, "resolved", "Alan süpürüldü ve yıkandı."],
    ],
    fixed: true,
  },
  {
    by: "resident",
    sentHoursAgo: 109.4,
    kind: "problem",
    category: "lighting",
    title: "Sokak lambası yanmıyor",
    description: "Köşedeki lambanın camı kırık, üç akşamdır yanmıyor. Sokak çok karanlık kalıyor.",
    lat: 40.1488,
    lng: 26.4101,
    pictures: ["lamp-broken"],
    answers: [
      [96.8, "in_review", "Bildiriminiz için teşekkürler. Aydınlatma ekibine ilettik."],
      [90.3, "in_progress", "Armatürün değişmesi gerekiyor. Pazartesi günü için programa aldık."],
      [18.6, "resolved", "Armatür yenilendi; lamba bu akşam yanacak.", "lamp-fixed"],
    ],
  },
  {
    by: "resident",
    sentHoursAgo: 88.7,
    kind: "problem",
    category: "road",
    title: "Yaya geçidinin önünde çukur var",
    description: "Yağmurdan sonra asfalt çöktü. Araçlar kaçarken karşı şeride giriyor.",
    lat: 40.1444,
    lng: 26.4077,
    pictures: ["pothole"],
    answers: [
      [71.2, "in_review", "Fen İşleri ekibimiz bugün yerinde inceleyecek."],
      [24.4, "in_progress", "Çukurun çevresine uyarı levhası konuldu, yama için sıraya alındı."],
      [1.3, null, "Hava açık olursa asfalt yarın sabah dökülecek."],
    ],
  },
  {
    by: "donor",
    sentHoursAgo: 20.9,
    kind: "problem",
    category: "road",
    title: "Atatürk Caddesi'nde derin çukur",
    description: "Bisikletle geçerken az kalsın düşüyordum. Akşamları hiç görünmüyor.",
    lat: 40.1446,
    lng: 26.4078,
    pictures: ["pothole", "roadworks"],
    answers: [],
  },
  {
    by: "neighbour",
    sentHoursAgo: 13.1,
    kind: "problem",
    category: "lighting",
    title: "Kordon'da ışıklar sönük",
    description: "Yürüyüş yolunda yan yana üç direk yanmıyor.",
    lat: 40.1528,
    lng: 26.4076,
    pictures: ["lamp-broken"],
    answers: [],
  },
  {
    by: "resident",
    sentHoursAgo: 0.7,
    kind: "problem",
    category: "cleaning",
    title: "Çöp konteynerleri taşmış",
    description: "Konteynerler iki gündür boşaltılmadı; poşetler kaldırıma yığılmış.",
    lat: 40.1463,
    lng: 26.4047,
    pictures: ["bins"],
    answers: [],
  },
]
