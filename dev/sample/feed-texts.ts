// All of this is made up. `picture` names a file in ./pictures.

export const NEWS = [
  {
    picture: "park",
    hoursAgo: 0.6,
    title: "Halk Bahçesi’nde yeni oyun alanı açıldı",
    titleEn: "A new playground opens in Halk Bahçesi",
    body: "Sizden gelen önerilerle yenilenen oyun alanı bugün açıldı. Zemin yumuşak kaplamayla değiştirildi, tekerlekli sandalyeye uygun iki salıncak eklendi.\n\nÇevresine dikilen otuz ıhlamur fidanı birkaç yaz içinde gölge vermeye başlayacak. Mahalleniz için bir öneriniz varsa uygulamadan bize yazabilirsiniz.",
    bodyEn:
      "The playground, rebuilt from your suggestions, opened today. It has a soft new surface and two swings that take a wheelchair.\n\nThe thirty lime saplings around it will give shade within a few summers. If you have an idea for your own neighbourhood, send it to us in the app.",
  },
  {
    picture: "roadworks",
    hoursAgo: 19.3,
    title: "Atatürk Caddesi’nde asfalt yenileniyor",
    titleEn: "Atatürk Caddesi is being resurfaced",
    body: "Çalışmalar, trafiği aksatmamak için 22.00 ile 06.00 arasında yapılacak ve yaklaşık bir hafta sürecek. Bu saatlerde ulaşım tek şeritten sağlanacak.\n\nAraçlarınızı gece cadde üzerinde bırakmamanızı rica ederiz.",
    bodyEn:
      "To keep traffic moving, the work takes place between 22:00 and 06:00, for about a week. One lane stays open during those hours.\n\nPlease do not leave your car on the street overnight.",
  },
  {
    picture: "library",
    hoursAgo: 44.8,
    title: "Kütüphane artık gece yarısına kadar açık",
    titleEn: "The library now stays open until midnight",
    body: "Öğrencilerin isteği üzerine okuma salonları hafta içi her gün gece yarısına kadar açık kalacak. Saat 20.00’den sonra çay ve çorba ücretsiz.",
    bodyEn:
      "At students' request, the reading rooms stay open until midnight on weekdays. Tea and soup are free after 20:00.",
  },
  {
    picture: "market",
    hoursAgo: 93.5,
    title: "Üretici pazarına yirmi yeni tezgâh",
    titleEn: "Twenty new stalls at the farmers' market",
    body: "Çevre köylerden yirmi üretici daha pazara katıldı. Peynir, zeytin ve mevsim sebzelerini doğrudan yetiştirenden alabilirsiniz. Filenizi getirmeyi unutmayın.",
    bodyEn:
      "Twenty more growers from nearby villages have joined the market. Buy cheese, olives and seasonal vegetables straight from those who produce them, and bring your own bag.",
  },
]

export const EVENTS = [
  {
    picture: "concert",
    hoursAgo: 1.7,
    inDays: 2,
    from: "20:00",
    to: "22:00",
    venue: "İskele Meydanı",
    title: "Kordon’da türkü akşamı",
    titleEn: "Folk songs on the waterfront",
    body: "Belediye korosu, Ege ve Rumeli türkülerini Boğaz’a karşı seslendiriyor. Giriş ücretsiz.\n\nOturma yeri sınırlı; katlanır sandalyenizi ve rüzgâra karşı bir hırka getirmenizi öneririz.",
    bodyEn:
      "The municipal choir sings songs of the Aegean and the Balkans beside the strait. Entry is free.\n\nSeats are few, so bring a folding chair, and a cardigan for the wind.",
  },
  {
    picture: "run",
    hoursAgo: 23.4,
    inDays: 5,
    from: "09:00",
    to: "12:00",
    venue: "Yeni Kordon",
    title: "Boğaz halk koşusu",
    titleEn: "Fun run along the strait",
    body: "Beş kilometrelik düz parkur her yaşa açık; dileyen yürüyerek tamamlayabilir. Kayıtlar koşudan bir saat önce başlangıç noktasında alınır.",
    bodyEn:
      "The flat five-kilometre course is open to all ages, and you may walk it. Sign up at the start line from an hour before.",
  },
  {
    picture: "theatre",
    hoursAgo: 67.2,
    inDays: 9,
    from: "14:00",
    to: "15:15",
    venue: "Belediye Kültür Merkezi",
    title: "Çocuk oyunu: Tahta At",
    titleEn: "A play for children: The Wooden Horse",
    body: "Troya efsanesini bir de tahta atın ağzından dinleyin. Kuklalı ve şarkılı oyun, dört yaş ve üzeri için uygundur. Ücretsiz davetiyeler gişeden alınabilir.",
    bodyEn:
      "Hear the legend of Troy from the horse's mouth. The play, in Turkish with puppets and songs, suits ages four and up. Free tickets are at the box office.",
  },
]

export const STORIES = [
  {
    picture: "seafront",
    hoursAgo: 0.3,
    caption: "Kordon’dan merhaba",
    captionEn: "Hello from the shore",
  },
  {
    picture: "ferry",
    hoursAgo: 0.9,
    caption: "Boğaz’da vapur keyfi",
    captionEn: "Crossing the strait",
  },
  { picture: "market", hoursAgo: 1.6, caption: "Pazar kuruldu", captionEn: "It's market day" },
  {
    picture: "lamp-fixed",
    hoursAgo: 2.4,
    caption: "Bildirdiniz, onardık",
    captionEn: "You told us, we fixed it",
  },
  { picture: "concert", hoursAgo: 3.2, caption: "Koro provada", captionEn: "The choir rehearses" },
]
