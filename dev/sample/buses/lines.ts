import type { AvenueName } from "../town/avenues.ts"

export type SampleLine = {
  id: string
  name: string
  colour: string
  /** Minutes between buses on a weekday. */
  headway: number
  /** The stops at which it ends. */
  ends: [string, string]
  via: AvenueName[]
}

/** Made up: these are not the lines that Çanakkale runs. */
export const lines: SampleLine[] = [
  {
    id: "1",
    name: "Ç1",
    colour: "1D5FC4",
    headway: 12,
    ends: ["Esenler", "Öğrenci Yurtları"],
    via: [
      "Seyit Onbaşı Caddesi",
      "Nara Caddesi",
      "İnönü Caddesi",
      "Demircioğlu Caddesi",
      "Atatürk Caddesi",
      "Üniversite Caddesi",
    ],
  },
  {
    id: "3",
    name: "Ç3",
    colour: "D6204B",
    headway: 10,
    ends: ["57. Alay", "Terzioğlu Kampüsü"],
    via: [
      "Gazi Meclisi Caddesi",
      "Karacaören Caddesi",
      "Troya Caddesi",
      "Piri Reis Caddesi",
      "Kayserili Ahmet Paşa Caddesi",
      "Demircioğlu Caddesi",
      "Atatürk Caddesi",
      "Boğazkent Caddesi",
      "Kampüs Yolu",
    ],
  },
  {
    id: "4",
    name: "Ç4",
    colour: "F58A1F",
    headway: 20,
    ends: ["İskele", "Adliye"],
    via: [
      "Demircioğlu Caddesi",
      "Atatürk Caddesi",
      "Şehit Gürol Caddesi",
      "Lozan Caddesi",
      "Adliye Caddesi",
    ],
  },
  {
    id: "5",
    name: "Ç5",
    colour: "1B8043",
    headway: 15,
    ends: ["Barış Mahallesi", "Barbaros Plajı"],
    via: [
      "Barış Caddesi",
      "Ahmet Piriştina Caddesi",
      "Bahriye Üçok Caddesi",
      "İnönü Caddesi",
      "Aziziye Caddesi",
      "Plaj Caddesi",
      "100. Yıl Caddesi",
      "Yeni Kordon",
    ],
  },
  {
    id: "7",
    name: "Ç7",
    colour: "F7C600",
    headway: 15,
    ends: ["Atakule", "Devlet Hastanesi"],
    via: ["Yahya Çavuş Caddesi", "Troya Caddesi", "Atatürk Caddesi", "Rauf Denktaş Caddesi"],
  },
  {
    id: "8",
    name: "Ç8",
    colour: "8A5A2E",
    headway: 20,
    ends: ["Toptancı Hali", "Mehmetçik"],
    via: ["Set Boyu Caddesi", "Yalı Caddesi", "Kayserili Ahmet Paşa Caddesi", "Mehmetçik Bulvarı"],
  },
  {
    id: "9",
    name: "Ç9",
    colour: "7440B8",
    headway: 15,
    ends: ["Otogar", "İskele"],
    via: [
      "Otogar Yolu",
      "Bursa–İzmir Yolu",
      "Bursa Caddesi",
      "Piri Reis Caddesi",
      "Atatürk Caddesi",
      "Demircioğlu Caddesi",
    ],
  },
  {
    id: "11",
    name: "Ç11",
    colour: "007C8A",
    headway: 15,
    ends: ["İskele", "Kepez Sahili"],
    via: ["Demircioğlu Caddesi", "Atatürk Caddesi", "Liman Caddesi"],
  },
]
