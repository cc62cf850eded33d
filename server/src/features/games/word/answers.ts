import type { Language } from "@meydan/contracts"

const TURKISH = `
  sokak cadde köprü durak çarşı pazar bahçe çeşme hamam konak saray kubbe kemer yokuş geçit tünel
  şehir belde pasaj banka garaj konut daire duvar teras tuğla lamba direk levha tente adres havuz
  komşu esnaf manav kasap terzi memur bekçi polis hekim mimar şoför yolcu çocuk torun teyze konuk
  fırın simit ekmek börek çorba pilav köfte lokum kahve ayran salep şeker reçel turşu gazoz mısır
  dolma sarma mantı kebap döner tatlı kiraz incir ceviz badem kavun armut limon biber meyve sebze
  vapur liman sahil fener deniz dalga kayık tekne halat balık hamsi martı serçe kumru köpek nehir
  çınar selvi söğüt kavak çiçek çimen fidan saksı orman ırmak pınar yayla tarla hasat bulut güneş
  bahar sabah akşam şafak taksi bilet sefer vagon motor pedal araba plaka şerit viraj rampa anons
  sergi sahne müzik davul zurna türkü halay düğün şölen tören kitap dergi sınıf radyo haber posta
  selam davet hatır imece tarih miras sütun kilim sepet fiyat kuruş hesap tepsi tavla takım kulüp`

const ENGLISH = `
  plaza alley tower bench fence hedge house hotel villa cabin porch patio attic floor brick stone
  manor block urban civic arena court depot kiosk stall store diner trade price buyer queue clock
  baker mayor clerk nurse guard guide rider local guest crowd child elder youth voter actor tutor
  bread toast bagel salad honey sugar spice cream sweet feast lunch grill flour dairy wheat plate
  olive lemon melon peach apple grape berry onion tulip daisy maple cedar birch bloom grass plant
  ferry wharf beach shore coast cliff river creek canal barge yacht canoe cargo grove field shade
  robin stork goose puppy trout cloud storm sunny night light chime swing slide chalk table chair
  train metro coach truck cycle pedal wheel motor route track trail drive radio paper stamp phone
  party dance music choir piano stage movie mural paint photo novel story class match score event
  visit greet share smile craft`

/** Everyday words of any town's life. Their order here says nothing about which day each is due. */
export const ANSWERS: Record<Language, string[]> = {
  tr: TURKISH.trim().split(/\s+/),
  en: ENGLISH.trim().split(/\s+/),
}
