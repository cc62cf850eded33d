import { compilePhrases } from "../text/phrases.ts"

const TURKISH_LAW = `
  hukuk(?! fakulte)*, avukat*, dava(?!r)*, mahkeme*, durusma*, savci*, yargitay*, istinaf*, temyiz*,
  arabulucu*, yasal*, yasa disi, kanun(?!i sultan)*, mevzuat*, adli yardim*, zaman ?asimi*, tebligat*,
  bosan*, nafaka*, velayet*, (esim|kocam|karim)d[ae]n ayril*, mal (paylas|ayrili|rejim)*, evlat edin*,
  uzaklastirma*, (?<!(dunya|kultur|kulturel|tarihi|unesco) )miras*, vasiyet*, veraset*,
  (babam|annem|dedem)d[ae]n kalan, icra(?!at| ed)*, haciz*, hacz*, iflas*, ihtar*, sozlesme*, kontrat*, vekalet*,
  kefil*, senet*, senedi(ni)?, borcunu ~ (odemi|vermi)*, (parami|paramizi) ~ (vermi|odemi|alami)*,
  ev ?sahibi(m*|ne|yle)?(?! yap), kiraci*, kira(?!lik)* ~ (artis|zam|artir)(?!an)*, depozito*, tahliye*,
  aidat* ~ (zorunda*|odeme(zsem|k istemi)*), tapu* ~ (iptal|devr|anlasmaz|hisse)*, (arsa|tarla|arazi)m*,
  tazminat*, kidem*, isten ~ (cikar|atil|kovul|atti)*, kovuldum, istifa(?!de)*, isveren*, patron(um*)?,
  maas* ~ (ode|ver|yat)*, fazla mesai*, sigortasiz*, mobbing*, ceza(?!evi)* ~ (itiraz|iptal|ne|kac|var)*,
  itiraz*, suc, suc(u|tur|mu|lan*), sabika*, hapis*, hapse, gozalti*, tutuklan*, ifadeye, hakaret*, iftira*,
  dolandir*, tehdit*, santaj*, taciz*, darp, sikayetci*, kusur (kim|oran)*, kusurlu*, ehliyet* ~ (el kon|alindi)*,
  hak(kim|kimi|kimiz|larim*|lari*), hakki var ?mi*, hakem heyeti*, iade (etmi|almi)*,
  (oturma|ikamet|calisma) iz(ni|in)*, vize(m|min)* ~ (bit|dol)*, vatandasli[kg]*, sinir disi,
  (yillik|dogum|ucretsiz) iz(in|ni)*, (izinsiz|iznim olmadan|rizam*|benden habersiz) ~ (sat|paylas|kullan|cek|gir)*`

const ENGLISH_LAW = `
  (il)?legal*, (un)?lawful*, laws?(?! (school|faculty)), lawyer*, lawsuit*, attorney*, solicitor*,
  sue[ds]?, suing, (to|in) court, court (case|order|date), prosecut*, summons, restraining order,
  divorc*, alimony, custody, child support, prenup*, my ex, inherit*, (a|my|his|her) will,
  compensation, damages, severance, liab(le|ility), at fault, negligen*, contracts?, lease,
  landlord*, landlady, tenant*, evict*, my deposit, rent increase*, raise ~ rent, owes me,
  (wont|refus*) ~ (refund|pay)*, bankrupt*, debt collect*, copyright*, trademark*,
  (was|got|been|being|get) (fired|sacked|dismissed|fined|scammed), (fired?|sacked) me,
  my (employer|boss), unpaid (wages|salary|overtime), harass*, discriminat*, defam*, slander*, fraud*,
  (appeal|contest|dispute|challenge|fight) ~ (fine|ticket|penalty|decision), (penalty|punishment) for,
  (my|our|consumer) rights, have (the|a) right, (can|may) (the )?police, are they allowed,
  press charges, charged with, arrest*, crime, criminal, jail, prison, deport*, overstay*,
  visa ~ (expire|reject|refus|extend)*, (residence|work) permit, citizenship, asylum,
  (need|without) a (licen[cs]e|permit) to, (crashed|damaged) ~ (car|scooter|rental), insurance claim*,
  foreigners? ~ (buy|own) ~ (property|land|house)`

export const LAW = compilePhrases(`${TURKISH_LAW}, ${ENGLISH_LAW}`)
