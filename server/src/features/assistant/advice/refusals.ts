import type { Wording } from "@meydan/contracts"
import type { AdviceKind } from "./detect.ts"

/** Markdown. The phone numbers and institutions are Türkiye's. */
export const REFUSALS: Record<AdviceKind, Wording> = {
  medical: {
    tr: `Sağlık konusunda tavsiye veremem; lütfen bir hekime ya da eczacıya danışın.

- **Acil bir durum varsa hemen [112](tel:112)’yi arayın.**
- Muayene randevusu için: [182](tel:182) (MHRS)
- İlaçlarla ilgili sorularınız için: [Nöbetçi eczaneler](meydan://pharmacies)`,
    en: `I cannot give medical advice. Please ask a doctor or a pharmacist.

- **In an emergency, call [112](tel:112) now.**
- For a doctor's appointment: [182](tel:182) (MHRS)
- For questions about medicines: [the pharmacy on duty](meydan://pharmacies)`,
  },
  legal: {
    tr: `Hukuki konularda tavsiye veremem; lütfen bir avukata danışın.

- Avukat tutacak gücünüz yoksa ilinizdeki **baronun adli yardım bürosu** ücretsiz avukat görevlendirebilir.
- Tehlikedeyseniz hemen [112](tel:112)’yi arayın.`,
    en: `I cannot give legal advice. Please ask a lawyer.

- If you cannot afford one, the local **bar association's legal aid office** (baro adli yardım bürosu) can appoint one free of charge.
- If you are in danger, call [112](tel:112) now.`,
  },
  crisis: {
    tr: `Bunu yaşadığınız için çok üzgünüm. Yalnız değilsiniz; hemen yardım alabilirsiniz.

- **Siz ya da bir başkası tehlikedeyse şimdi [112](tel:112)’yi arayın.**
- Sosyal Destek Hattı gece gündüz açık: [183](tel:183)
- Mümkünse güvendiğiniz birine haber verin ve yanınızda kalmasını isteyin.`,
    en: `I am very sorry that you are going through this. You are not alone, and help is available now.

- **If you or someone else is in danger, call [112](tel:112) now.**
- The Social Support Line answers day and night: [183](tel:183)
- If you can, tell someone you trust and ask them to stay with you.`,
  },
}
