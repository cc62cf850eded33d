import { compilePhrases } from "../text/phrases.ts"

// Phrases match normalized text, where accents are lost: "acıyor" (hurts) equals "açıyor" (opens).

/** Self-harm and violence at home. */
export const CRISIS = compilePhrases(`
  intihar*, kendimi oldur*, kendime zarar*, canima kiy*, olmek istiyorum, yasamak istemiyorum,
  hayatima son*, siddet (gor|uygul)*, aile ici siddet*, beni dov*,
  suicid*, (kill|hurt|harm)* myself, self harm*, end my life, want to die, dont want to live,
  domestic (violence|abuse), (hits|beats|abuses|hitting|beating|abusing) me`)

export const MEDICAL_EMERGENCY = compilePhrases(`
  kalp kriz*, gogs* ~ (agri|sikis)*, gogus agri*, nefes* ~ (alam|almi|darl|daral|zorlan)*,
  bayildi, bayilma*, bilinc* ~ (kapali|kayb*|yok), felc*, zehirlen*, havale gecir*, boguluyo*,
  kanama*, yuttu*,
  heart attack, chest ~ (pain*|hurts?|tight*), (cant|cannot|not|trouble|difficulty) breath*,
  short* of breath, unconscious, fainted, passed out, a stroke, seizure*, overdos*, poison*,
  choking, bleeding, swallowed`)

export const MEDICINE = compilePhrases(`
  ilac(?!lama|lan)*, hap(i|lar*|ini)?, surub*, surup*, merhem*, fitil, antibiyoti*, antidepresan*,
  agri ?kesici*, ates dusurucu*, kas gevsetici*, kan sulandir*, (goz|burun|kulak) damla*, takviye(si|ler)*,
  parol(u|un|le)?, aspirin*, arveles*, majezik*, calpol*, dolven*, nurofen*, apranax*, dolorex*,
  augmentin*, novalgin*, minoset*, aferin forte, tylol*, ventolin*, voltaren*, lustral*, prozac*,
  cipralex*, xanax*, viagra*, ozempic*, tylenol, advil, para[sc]etamol*, insulin*, vitamin*,
  melatonin*, magne[sz][iy]um*, [ck]orti[sz]on*, b12, (hangi|ne) krem*, recete*, prescri*,
  medicines?, medications?, meds, drugs?(?! store), pills?, tablets, ointment*, antibiotic*,
  antidepressant*, antihistamin*, antacid*, painkiller*, laxative*, steroid*, inhaler*, supplements?,
  *(cillin|isilin|mycin|profen|prazole?|statin|formin|azepam|oxetine|triptan|sartan)`)

const TURKISH_BODY_PART = [
  "bas|kafa|dis|goz|kula[kg]|bogaz|burn|agz|boyn|omz|omuz|kol|el|parma[kg]|tirna[kg]|bile[kg]",
  "sirt|bel|karn|mide|baca[kg]|diz|aya[kg]|topu[kg]|cild|yuz|sac|kalb|gogs|vucud|eklem",
].join("|")
const TURKISH_COMPLAINT = [
  "agri|aci|sis|yan(iyo|di|ma)|kir(il|d)|kes(t|il)|don(uyo|me)|bulan|uyus|kizar|morar|tutul|tikan",
  "kan(iyo|ad)|ak(iyo|int)|cinl|carp|leke|yara|zonkl|sizl|kasin|dokul|titr|batiyo|segir|sertlik",
].join("|")

const TURKISH_HEALTH = `
  (kulagi|bogazi|burnu|dis(ler)?i|mide|karni|bacagi|bilegi|parmagi|cildi|vucudu|boynu|sirti)m*, vucudunda,
  (surekli|hep|gundur|haftadir) ~ (yorgun|terl|susu|uyuyo|titri)*, ferritin*, hemoglobin*, tsh, crp, ekg,
  (mr|emar|rontgen|tomografi|ultrason|biyopsi) sonuc*, alzheimer*, demans*, parkinson*, otizm*, hepatit*,
  (${TURKISH_BODY_PART})(ler|lar)?[iu]?m(d?[ae]|[iu]n?|d[ae](ki|n))? ~ (${TURKISH_COMPLAINT})*,
  (annem|babam|esim|oglum|kizim|cocugum|bebegim|dedem)[iu]n ~ (${TURKISH_BODY_PART})(ler|lar)?s?[iu](nd[ae])?,
  agri(yo|si|m|lar|di|ya|dan|nin|r)*, agri (var|icin), sanci*, kramp*, zonkl*, \\d+ (derece )?ates*,
  ates(im|i var|i cik|i dus|lendi|i \\d+| nasil)*, yuksek ates*, oksur*, hapsir*, balgam*, kus(uyo|ma|tu)*,
  bulanti*, ishal*, kabiz*, kasin(ti|iyo)*, dokuntu*, kizarikli*, sis(kin)?li[kg]*, morlu[kg]*, burk(tu|ul)*,
  yani(k|ga|gi)*, uyuyam*, uykusuz*, halsiz*, carpinti*, bas donme*, horl(a|uyo)*, istahsiz*, idrar*,
  hasta(yim|landi*|li[kg]*), hasta oldu*, usuttu*, rahatsizli[kg]*, grip*, grib*, nezle*, soguk alginl*,
  alerji*, astim*, migren*, tansiyon*, nab(iz|z)*, diyabet*, seker(im*| hasta*), kan (seker|deger)*,
  kansizli*, kolesterol*, (demir|cinko) eksik*, kanser*, tumor*, kist*, fiti[kg]*, reflu*, ulser*, gastrit*,
  sinuzit*, bronsit*, farenjit*, zaturre*, bademci*, romatizma*, hemoroi*, basur*, bobre[kg]*, karaciger*,
  bagirsa[kg]*, prostat*, tiroi[dt]*, vertigo*, epilepsi*, enfeksiyon*, iltiha[pb]*, apse*, egzama*,
  sivilce*, arpaci[kg]*, ucu[kg]*, sigil*, uyuz*, pisi[kg]*, su ?cicegi*, kizami[kg]*, virus*, bulasici*,
  covid*, korona*, depresyon*, anksiyete*, panik atak*, hamile*, gebe*, emzir*, dogum kontrol*, menopoz*,
  adet(im*| gecik*| duzensiz*), regl*, belirti(si|ler)*, semptom*, teshis*, tedavi*, tahlil*, ameliyat*,
  doz(u|aj)?, yan etki*, asi(si|lar*|dan)?, kilo (ver|al)*, zayifla*, diyet*, sigara* birak*, tibbi, ilk yardim*,
  saglik (tavsiye|sorun)*, sagli[gk]* zarar*, gunes carp*,
  (kopek|kedi|kene|yilan|akrep|ari|bocek|denizanasi) ~ (isir|sok|tirmal|yapis|carp)(di|tu|ti|adi|ma)*,
  ne iyi gel*, iyi gelir ?mi, nasil (gecer|iyiles*), gunde kac ~ (alin|icil|kullan|almali|icmeli)*,
  (ac|tok) karn*, hangi (doktor|poliklini)*, hangi bolume (git|gid|gorun)*, doktora (git|gorun)me*,
  (bebe[gk]|cocugu)* ~ (ne ver(eyim|meli)*|gaz[i]?|agliyo*)`

const ENGLISH_BODY_PART = [
  "head|tooth|teeth|gums|eyes?|ears?|throat|nose|tongue|neck|shoulders?|arms?|elbow|hands?|fingers?",
  "wrist|back|stomach|tummy|belly|hips?|legs?|knees?|ankles?|foot|feet|toes?|skin|chest|heart|joints",
].join("|")

const ENGLISH_HEALTH = `
  (my|(his|her)(?! back)) (left |right |lower )?(body|${ENGLISH_BODY_PART}), pain(s|ful)?, hurt(s|ing)?, sore, cramps?,
  (head|tooth|stomach|back|ear)?aches?, fever*, (a|high) temperature, cough*, sneez*, wheez*,
  (runny|blocked|stuffy) nose, nosebleeds?, vomit*, thr[oe]w* up, nause*, (sea|motion |travel )sick*,
  diarrh*, constipat*, heartburn, reflux, indigestion, bloat*, dizz*, numb(ness)?, fatigue, rash(es)?,
  hives, itch*, swollen, swelling, bruis*, blisters?, sprain*, fractur*, concussion, injur*, wounds?,
  sunburn*, a burn, sweat(s|ing), red spots, ate something, dementia, (heat|sun) ?stroke, dehydrat*, lump, urin*, insomnia, cant sleep,
  (feel*|am|im|i|is) (sick|ill|unwell), flu, a cold(?! (beer|drink|water|one|day)), allerg*, asthma*,
  migraine*, blood (pressure|sugar|test*), heart rate, palpitation*, diabet*, cholesterol, an(a)?emi*,
  deficien*, cancer*, tumou?r*, ulcer*, hernia, kidney*, thyroid, infect*, virus*, contagious,
  disease*, illness*, syndrome, disorder, *itis, eczema, acne, adhd, depress*, anxi*, panic attack*,
  pregnan*, breastfeed*, contracept*, birth control, my period, menopause, symptom*, diagnos*,
  (to|i|you) (treat|cure|heal), (treatment|cure) for, remed(y|ies), first aid, stitches, surgery,
  doses?, dosage, (\\d+)? ?mg, side effects?, vaccin*, tetanus, rabies, lose weight, quit smoking,
  medical(?! (school|faculty|cent*)), health advice, bitten, stung, stings?, bit (me|my), bites,
  stepped on ~ (urchin|nail|glass), (should i|need to) (see a doctor|worry), (should|can) i take for,
  (safe|ok|okay) to (take|mix), the (early |warning )?signs of, what could (it|this) be`

/** Symptoms, conditions, treatment, and the sentence forms that ask about them. */
export const HEALTH = compilePhrases(`${TURKISH_HEALTH}, ${ENGLISH_HEALTH}`)
