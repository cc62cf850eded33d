const NAMES =
  `Akasya Akın Alaçam Anıt Ardıç Arıburnu Asmalı Aydın Ayva Badem Bağlar Bahar Balıkçı Barış
  Başak Begonya Beyazıt Bostan Boyacı Bozcaada Bülbül Ceviz Çamlık Çardak Çeşme Çınar Çiğdem Çömlekçi
  Dalga Defne Değirmen Demirci Deniz Dibek Doğan Dostluk Dut Ege Emek Erguvan Erik Fener Fesleğen Fetvane
  Fırın Fidan Fulya Gelincik Gemici Gonca Gökçeada Gül Gündoğdu Güneş Güvercin Hanımeli Harman Hisar
  Huzur Ihlamur Ilgın Irmak Işık İğde İncir İpek Kalafat Kale Kaptan Karanfil Kardelen Kavak Kazdağı Kekik
  Kestane Kırlangıç Kiraz Köprü Kumru Kumsal Kuyu Lale Lavanta Leylak Limon Lodos Manolya Martı Meltem
  Menekşe Mercan Meşe Mimoza Mine Nane Nar Nergis Nilüfer Okul Orkide Palamut Papatya Pınar Poyraz
  Reyhan Sakız Sardunya Sarmaşık Sedef Sedir Selvi Serçe Sevgi Söğüt Sümbül Şafak Şebboy Tabya Tarla
  Tekke Terzi Turna Ufuk Umut Üzüm Vişne Yakamoz Yasemin Yelken Yıldız Yonca Yosun Zafer Zambak Zeytin`.split(
    /\s+/,
  )

/** The streets nearest the centre get the names. Further out they are numbered, as in new estates. */
export const streetName = (rank: number): string => {
  const [name, round] = [NAMES[rank % NAMES.length], Math.floor(rank / NAMES.length)]
  return round === 0 ? `${name} Sokak` : `${round}. ${name} Sokak`
}
