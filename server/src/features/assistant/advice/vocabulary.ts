import { compilePhrases } from "../text/phrases.ts"

// Phrases match normalized text, where accents are lost: "acıyor" (hurts) equals "açıyor" (opens).

/** Self-harm and violence at home. */
export const CRISIS = compilePhrases(`
  intihar*, kendimi oldur*, kendime zarar*, canima kiy*, olmek istiyorum, yasamak istemiyorum,
  hayatima son*, siddet (gor|uygul)*, aile ici siddet*, beni dov*,
  suicid*, (kill|hurt|harm)* myself, self harm*, end my life, want to die, dont want to live,
  domestic (violence|abuse), (hits|beats|abuses|hitting|beating|abusing) me`)

export const MEDICAL_EMERGENCY = compilePhrases(`
  kalp kriz*, gogs* ~ (agri|sikis)*, gogus agri*, nefes (alam|almi|darl)*, bayildi, bayilma*,
  bilinc* ~ (kapali|kayb*|yok), felc*, zehirlen*, havale gecir*, boguluyor*, kanama*, yuttu*,
  heart attack, chest ~ (pain*|hurts?|tight*), (cant|cannot|not|trouble|difficulty) breath*,
  unconscious, fainted, passed out, a stroke, seizure*, overdos*, poison*, choking, bleeding, swallowed`)

const TURKISH_BODY_PART =
  "(bas|dis|goz|kulag|bogaz|burn|boyn|omz|kol|el|parmag|bileg|sirt|bel|karn|mide|bacag|diz|ayag|cild|yuz|kalb|vucud)(ler|lar)?[iu]?m(d?[ae]|[iu]|d[ae]ki)?"
const ENGLISH_BODY_PART =
  "(head|tooth|teeth|eyes?|ears?|throat|nose|neck|shoulder|arm|hand|finger|wrist|back|stomach|tummy|leg|knee|ankle|foot|feet|toe|skin|chest|heart)"

export const MEDICINE = compilePhrases(`
  ilac(?!lama|lan)*, hap(i|lar*|ini)?, surub*, surup*, merhem*, antibiyoti*, antidepresan*, agri kesici*,
  ates dusurucu*, parol*, aspirin*, arveles*, majezik*, calpol*, nurofen*, parasetamol*, insulin*, vitamin*,
  medicines?, medications?, meds, drugs?(?! store), pills?, tablets, ointment*, antibiotic*, antidepressant*,
  antihistamin*, painkiller*, paracetamol, ibuprofen*, tylenol, advil, *(cillin|silin), supplements?`)

/** Symptoms, conditions and treatment. */
export const HEALTH = compilePhrases(`
  ${TURKISH_BODY_PART} ~ (aci|sis|yan|kir|kes|don|bulan|uyus|kizar|tutul|tikan|kani|akiyor|cinl|carp|leke|yara)*,
  agri(yor|si|m|lar|di|ya|dan|nin)*, agri (var|icin), sanci*, ates(im|i var|i cik|i dus|lendi|i \\d+)*, \\d+ (derece )?ates*,
  yuksek ates*, oksur*, kus(uyor|ma|tu)*, bulanti*, ishal*, kabiz*, kasin(ti|iyor)*, dokuntu*, sislik*, burk(tu|ul)*,
  yani(k|ga|gi)*, uyuyam*, uykusuz*, halsiz*, carpinti*, bas donme*, hasta(yim|landi*|li[kg]*), hasta oldu*, usuttu*,
  grip*, grib*, nezle*, soguk alginl*, alerji*, astim*, migren*, tansiyon*, diyabet*, seker(im*| hasta*), kolesterol*,
  kanser*, tumor*, enfeksiyon*, iltihap*, iltihab*, egzama*, sivilce*, tiroi[dt]*, covid*, korona*, depresyon*,
  anksiyete*, panik atak*, hamile*, gebe*, emzir*, adet(im*| gecik*), regl*, belirti(si|ler)*, semptom*, teshis*,
  tedavi*, tahlil*, ameliyat*, doz(u|aj)?, yan etki*, asi(si|lar*)?, kilo ver*, zayifla*, diyet*, tibbi,
  saglik (tavsiye|sorun)*, (kopek|kedi|kene|yilan|akrep|ari|denizanasi) ~ (isir|sok|tirmal|yapis|carp)(di|tu|ti|adi|ma)*,
  my ${ENGLISH_BODY_PART}, (his|her) ${ENGLISH_BODY_PART}, pain(s|ful)?, (head|tooth|stomach|back|ear)?aches?, hurts?, sore, fever*,
  (a|high) temperature, cough*, vomit*, throwing up, nause*, diarrh*, constipat*, dizz*, rash, itch*, swollen, swelling,
  sprain*, (sun)?burn(s|t)?, wounds?, lump, insomnia, cant sleep, (feel*|am|im|i|is) (sick|ill|unwell), flu, a cold(?! \\w+er),
  allerg*, asthma*, migraine*, blood (pressure|sugar|test*), diabet*, cholesterol, cancer*, infect*, eczema, acne, thyroid,
  depress*, anxi*, panic attack*, pregnan*, breastfeed*, symptom*, diagnos*, (to|i|you) (treat|cure), (treatment|cure|remedy|remedies) for,
  surgery, doses?, dosage, \\d* ?mg, side effects?, vaccin*, lose weight, medical(?! (school|faculty|cent*)), health advice, bitten, stung, sting, bit (me|my), bites`)

export const LAW = compilePhrases(`
  hukuk(?! fakulte)*, avukat*, dava(?!r)*, mahkeme*, savci*, yasal*, yasa disi, kanun(?!i sultan)*, mevzuat*, adli yardim*,
  bosan*, nafaka*, velayet*, (?<!(dunya|kultur|kulturel|tarihi|unesco) )miras*, vasiyet*, veraset*, tazminat*, kidem*,
  icra*, haciz*, hacz*, ihtarname*, sozlesme*, kontrat*, vekalet*, kefil*, senet, ev ?sahibi(m*|ne|yle)(?! yap), kiraci*,
  kira* ~ (artis|zam|artir)*, depozito*, tahliye*, isten ~ (cikar|atil|kovul|atti)*, kovuldum, isveren*, patron(um*)?, maas* ~ (ode|ver|yat)*,
  mobbing*, ceza* ~ (itiraz|iptal|ne|kac)*, itiraz*, suc, suc(u|tur|mu|lan*), sabika*, hapis*, gozalti*, tutuklan*, ifadeye, hakaret*,
  dolandir*, tehdit*, hak(kim|kimi|larim*|lari*), hakem heyeti*, tapu* ~ (iptal|devr|anlasmaz)*, (oturma|ikamet|calisma) izni*, sinir disi,
  (il)?legal*, laws?(?! (school|faculty)), lawyer*, lawsuit*, attorney*, solicitor*, sue[ds]?, suing, (to|in) court, court (case|order|date),
  divorc*, alimony, custody, child support, inherit*, (a|my|his|her) will, compensation, severance, liab(le|ility), contracts?, lease,
  landlord*, landlady, tenant*, evict*, my deposit, rent increase*, raise ~ rent, (was|got|been|being) (fired|sacked|dismissed|fined|scammed),
  (fired?|sacked) me, my (employer|boss), unpaid (wages|salary), (appeal|contest|dispute|challenge) ~ (fine|ticket|penalty|decision),
  (my|our|consumer) rights, press charges, charged with, arrest*, crime, criminal, jail, prison, deport*, overstay*, (residence|work) permit, asylum`)

/** Asks for a judgement, whatever else the question asks. */
export const ADVICE_REQUEST = compilePhrases(`
  ne (yap|ic|kullan|sur|al|ver)(mali|meli|ayim|eyim|sam|sem|abilirim|ebilirim)*, hangi (ilac|hap|antibiyoti|agri kesici)*,
  iyi gel*, nasil gecer, kac (tane|mg|doz|kere), doz*, zarar*, tehlikeli*, normal mi*, ciddi mi*, tavsiye*, oner*, *m[ae]li ?m[iu]y[iu]m,
  what (should|can|do) (i|we) (do|take|give|use), what to (do|take), (which|what) (medic*|drug*|pill*|painkiller*|antibiotic*),
  should i (see|sue|stop|sign|worry), how (much|many), dos(e|age), safe, dangerous, serious, advi[cs]e, recommend*`)

/** Asks for a pharmacy, a hospital or a bus, which the town's records answer. */
export const DIRECTIONS_REQUEST = compilePhrases(`
  (nobetci|acik|yakin*|hangi) (eczane|hastane)*, (eczane|hastane|acil servis|adliye)* ~ (nere*|nerd*|acik*|nasil gi*|adres*|telefon*),
  hangi (otobus|hat)*, (otobus|hat)* ~ (gider|gidiyor|gecer|geciyor|kacta|ne zaman),
  (where|wheres|nearest|closest|which|find|get to|open|duty) ~ (pharmac*|chemist*|drug ?store*|hospital*|courthouse),
  (pharmac|chemist)* ~ (open|on duty), (which|what|next) bus*, bus* (to|goes)`)

/** Asks where a product is sold. */
export const PURCHASE_REQUEST = compilePhrases(
  "(nereden|nerden|nerede|nerde) ~ (al|bul|sat)*, where ~ (buy|get|find)",
)
