import { type AvenueName, avenues } from "../town/avenues.ts"
import { distance, leastBy, moved, rightOf, type Spot, spots, towards } from "../town/plane.ts"

/** Each stop stands at the point of its avenue nearest to the spot given. */
const STOPS: Partial<Record<AvenueName, string>> = {
  "Atatürk Caddesi": `Cevatpaşa 350,620; Eski Hastane 180,340; Belediye -25,-80;
    Sarıçay Köprüsü -60,-560; Barbaros -25,-950; Halk Kütüphanesi 10,-1330; Yeni Kordon 70,-1780;
    Troya Kavşağı 128,-2280; Çınarlık 150,-2720; Kampüs Kavşağı 165,-3150; Denizkent -130,-3760;
    Boğazkent -330,-4120; Yeltepe -620,-4590; Zeytinlik -950,-5120; Kepez Meydanı -1220,-5560`,
  "Demircioğlu Caddesi": "İskele -450,325; Cumhuriyet Meydanı -210,90",
  "Kayserili Ahmet Paşa Caddesi": "Truva Atı -290,535; Kordon -10,760",
  "İnönü Caddesi": `Aynalı Çarşı -395,-100; Halk Bahçesi -90,430; Anafartalar 110,690;
    Seramik Müzesi 320,990; Şehitler Camii 520,1290`,
  "Piri Reis Caddesi": "Piri Reis 580,700; Öğretmenevi 860,605",
  "Bursa Caddesi": `Küçük Sanayi 1380,430; Kent Ormanı 2000,350; Hal Kavşağı 2600,370;
    Şehir Mezarlığı 3130,350; Kız Yurdu 3600,230`,
  "Troya Caddesi": `Huzurevi 1020,780; Çanakkale Lisesi 945,360; İsmetpaşa 945,20;
    Kayalar 730,-450; Havalimanı Kavşağı 480,-780; Troya 355,-1180; Spor Salonu 215,-1790`,
  "Yalı Caddesi": "Saat Kulesi -590,300; Çimenlik Kalesi -688,-30",
  "Mehmetçik Bulvarı": "Gazi İlkokulu 130,505; 18 Mart Stadyumu 480,385; Mehmetçik 790,262",
  "Set Boyu Caddesi": `Fevzipaşa -540,-198; Cuma Pazarı 20,-290; İtfaiye 520,-160;
    Sanayi Kavşağı 1120,-113; Marangozlar 1750,-143; Toptancı Hali 2560,-290`,
  "Aziziye Caddesi": "Aziziye -505,-555",
  "Plaj Caddesi": "Balıkçı Barınağı -455,-755",
  "Şehit Gürol Caddesi": "Sağlık Ocağı 170,-790; Havalimanı 880,-1060",
  "100. Yıl Caddesi": "Hamidiye Tabyaları -340,-1080",
  "Yeni Kordon": "Amfi Tiyatro -140,-1620; Barbaros Plajı -42,-2260",
  "Lozan Caddesi": "Lozan 790,-1425; Çamlık Evleri 545,-1880",
  "Adliye Caddesi": "İlahiyat Fakültesi 720,-2170; Adliye 1060,-2380",
  "Üniversite Caddesi": `Kampüs Girişi 480,-3475; Rektörlük 930,-3530; Yabancı Diller 1370,-3710;
    Öğrenci Yurtları 1820,-3910`,
  "Kampüs Yolu": "Mühendislik Fakültesi 300,-4105; Terzioğlu Kampüsü 860,-3880",
  "Rauf Denktaş Caddesi":
    "Hamidiye -250,-5050; Toplu Konutlar 200,-5140; Devlet Hastanesi 540,-5330",
  "Liman Caddesi": "Kepez Çamlık -1680,-5440; Kepez Sahili -2150,-4800",
  "Nara Caddesi": "Özgürlük Parkı 430,1505; Yüzme Havuzu 150,1710; Barışkent 62,2040",
  "Seyit Onbaşı Caddesi": "Seyit Onbaşı 380,2290; Esenler 1060,2365",
  "Ahmet Piriştina Caddesi": "Kutlu Evler 1400,2135; Yıldızkent 1710,1755; Çamtepe 1990,1365",
  "Yahya Çavuş Caddesi": "Atakule 620,2220; Yahya Çavuş 800,1840; Esenkent 950,1420",
  "Karacaören Caddesi": "Eski SSK 1160,1225; Karacaören Yolu 1660,1435",
  "Gazi Meclisi Caddesi": "Gazi Meclisi 2010,2010; 57. Alay 1660,2550",
  "Barış Caddesi": "Barış Mahallesi 1470,2600",
  "Bahriye Üçok Caddesi": "Salı Pazarı 530,1090; Bahriye Üçok 890,998; Çağdaşkent 1400,900",
  "Otogar Yolu": "Otogar 4190,425",
}

/** One side of a stop. `onRoad` is the spot of the avenue at which a bus halts. */
export type Kerb = { name: string; at: Spot; onRoad: Spot }

const METRES_TO_KERB = 9

/** The kerbs that a bus passes on its right, driving with the avenue's line (1) or against it (-1). */
export const kerbsOf = (avenue: AvenueName, way: number): Kerb[] => {
  const road = avenues[avenue]
  return (STOPS[avenue]?.split(";") ?? []).flatMap((stop) =>
    spots(stop).flatMap((near) => {
      const middle = leastBy(road, (spot) => distance(spot, near))
      const onRoad = road[road.indexOf(middle) + way]
      if (!onRoad) return []
      const at = moved(onRoad, rightOf(towards(middle, onRoad)), METRES_TO_KERB)
      return { name: stop.replace(/\S+$/, "").trim(), at, onRoad }
    }),
  )
}
