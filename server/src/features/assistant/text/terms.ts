import type { Language } from "@meydan/contracts"
import { compilePhrases } from "./phrases.ts"

/** Words that shape a question without naming its subject. */
export const STOP_WORDS: Record<Language, RegExp> = {
  tr: compilePhrases(`
    acaba, ama, ve, veya, ya, ye, yi, yu, da, de, ta, te, [dt][ae]n, n?[dt][ae]ki, n?[iu]n, nd[ae], ki,
    ile, icin, icinde*, gibi, kadar, gore, diye, ise, bir, bi, biraz, bazi, her, hep, hic, tum, butun,
    cok, daha, en, baska, peki, tamam, evet, hayir, lutfen, rica, hocam, abi, kanka, ben, bana, beni,
    benim, biz, bize, bizim, sen, sana, siz, size, o, onu, ona, onun, bu, bunu*, sunu*, bura*, ora*,
    m[iu], m[iu](y[iu]m|y[iu]z|s[iu]n|s[iu]n[iu]z|d[iu]r|yd[iu]), var, varm[iu]*, vardir, yok, yokmu,
    ne, neler*, nedir, neydi, neyi*, neyle, neye, neden, niye, nicin, nere*, nerd*, nasil*,
    hangi*, kim, kimdir, kimin, kimler*, kac, kacta, kaca, kactir, kacinci, zaman*, an, anda, simdi,
    bugun*, yarin*, sonra*, once, hakkinda*, ilgili, bilgi*, anlat*, soyle*, goster*, oner(ir|ebil|isi|in)*,
    oner, tavsiye*, isti*, ister*, ogren(mek|ebil)*, merak, lazim, gerek*, mumkun, sey*, yer, yeri,
    yerler*, iyi, guzel, meshur*, unlu*, onemli, onemi*, yakin*, uzak*, tam, kisaca, acik*, acil(is|iyor|ir|di)*,
    aciyor, kapali*, kapan*, saatler*, saat(i|te), calisma, calisiyor, ziyaret, giris, ucret*, fiyat*, para, lira,
    adres*, konum*, gi[dt](er|il|eb|ec|iy|me|se|el|ey)*, gel(ir|inir|iyor|ecek|di|ebil|mek)*, gec(er|iyor|il|ebil|mek|ecek)*,
    kalk*, ulas(ir|il|abil|mak)*, yap(il|ab|ar|ti|ma|mis|iy|al|ay|sa|ac)*, ol(ur|an|du|uy|ac|ab|ma|mus|ar)*,
    e[dt](er|iy|eb|il|ec|me|ti)*, bul(un|ab|ur|ma)*, al(in|ab|ir|ma|ay|ac|iy)*, ver, ver(ir|eb|il|me|iy|ec)*,
    gor(ul|eb|me|ur)*, bil(iyor|ir)*, kullan*, sur(er|uyor)*, kurul(du|uyor|ur|mus)*, yil, yilinda, yilda, gun, gunu,
    gunler*, sehir, sehri*, sehirde*, kentte*, kentin, merhaba*, selam*, tesekkur*`),
  en: compilePhrases(`
    a, an, the, and, or, but, if, so, of, in, on, at, to, for, from, by, with, about, as, into, up, out,
    is, are, was, were, be, been, am, do, does, did, dont, doesnt, isnt, hasnt, has, have, had, can, cant,
    could, should, would, will, may, must, i, im, me, my, we, us, our, you, your, it, its, they, them,
    he, she, his, this, that, these, those, there, here, what, whats, when, whens, where, wheres, which,
    who, why, how, any, anything, anywhere, some, something, somewhere, all, much, many, more, most, very,
    no, not, yes, ok, okay, also, else, other, still, just, really, please, pls, tell, show, give, know,
    known, want, need, like, looking, find, get, getting, go, goes, going, come, comes, coming, take,
    takes, see, visit, visiting, reach, leave, leaves, arrive, arrives, run, runs, use, try, buy, make,
    made, built, build, happen*, recommend*, suggest, explain, info, information, located, location,
    address, near, nearby, nearest, closest, around, across, far, long, old, best, good, nice, top, famous,
    worth, important, open, opens, opening, close, closes, closed, closing, hours?, times?, days?, year,
    now, right, today, tonight, tomorrow, next, price*, costs?, fees?, entry, entrance, admission,
    places?, things?, town, city, way, hello, hi, hey, thanks?`),
}

export const isStopWord = (word: string): boolean =>
  STOP_WORDS.tr.test(word) || STOP_WORDS.en.test(word)

/** The distinct words of normalized text that are not stop words. */
export const extractTerms = (text: string, language: Language): string[] => [
  ...new Set(text.split(" ").filter((word) => word && !STOP_WORDS[language].test(word))),
]
