import type { AccentRule } from "@/rules/stress";

/**
 * Every spelling in the conjugation tables, under the rule that explains its accent, with the
 * stressed syllable in capitals. Written out from Spanish spelling, not generated from the code.
 */
export const SYLLABLES: Record<AccentRule, string> = {
  oneSyllable: "SOY ES SOIS SON FUI FUE VOY VAS VA VAIS VAN VES VE VEIS VEN VI VIO",
  finalY: "es-TOY",
  thirdFromLast: "ha-BLÁ-ba-mos em-pe-ZÁ-ba-mos es-TÁ-ba-mos É-ra-mos Í-ba-mos",
  brokenDiphthong: `
    co-MÍ-a co-MÍ-as co-MÍ-a-mos co-MÍ-ais co-MÍ-an
    vi-VÍ-a vi-VÍ-as vi-VÍ-a-mos vi-VÍ-ais vi-VÍ-an
    dor-MÍ-a dor-MÍ-as dor-MÍ-a-mos dor-MÍ-ais dor-MÍ-an
    pe-DÍ-a pe-DÍ-as pe-DÍ-a-mos pe-DÍ-ais pe-DÍ-an
    te-NÍ-a te-NÍ-as te-NÍ-a-mos te-NÍ-ais te-NÍ-an
    ha-CÍ-a ha-CÍ-as ha-CÍ-a-mos ha-CÍ-ais ha-CÍ-an
    po-DÍ-a po-DÍ-as po-DÍ-a-mos po-DÍ-ais po-DÍ-an
    que-RÍ-a que-RÍ-as que-RÍ-a-mos que-RÍ-ais que-RÍ-an
    de-CÍ-a de-CÍ-as de-CÍ-a-mos de-CÍ-ais de-CÍ-an
    ve-Í-a ve-Í-as ve-Í-a-mos ve-Í-ais ve-Í-an`,
  finalVowel: `
    ha-BLÉ ha-BLÓ ha-bla-RÉ ha-bla-RÁ
    co-MÍ co-MIÓ co-me-RÉ co-me-RÁ
    vi-VÍ vi-VIÓ vi-vi-RÉ vi-vi-RÁ
    em-pe-CÉ em-pe-ZÓ em-pe-za-RÉ em-pe-za-RÁ
    dor-MÍ dur-MIÓ dor-mi-RÉ dor-mi-RÁ
    pe-DÍ pi-DIÓ pe-di-RÉ pe-di-RÁ
    se-RÉ se-RÁ es-TÁ es-ta-RÉ es-ta-RÁ i-RÉ i-RÁ ten-DRÉ ten-DRÁ ha-RÉ ha-RÁ
    po-DRÉ po-DRÁ que-RRÉ que-RRÁ di-RÉ di-RÁ ve-RÉ ve-RÁ`,
  finalN: `
    ha-bla-RÁN co-me-RÁN vi-vi-RÁN em-pe-za-RÁN dor-mi-RÁN pe-di-RÁN se-RÁN es-TÁN es-ta-RÁN
    i-RÁN ten-DRÁN ha-RÁN po-DRÁN que-RRÁN di-RÁN ve-RÁN`,
  finalS: `
    ha-BLÁIS ha-bla-RÁS ha-bla-RÉIS co-MÉIS co-me-RÁS co-me-RÉIS vi-VÍS vi-vi-RÁS vi-vi-RÉIS
    em-pe-ZÁIS em-pe-za-RÁS em-pe-za-RÉIS dor-MÍS dor-mi-RÁS dor-mi-RÉIS
    pe-DÍS pe-di-RÁS pe-di-RÉIS se-RÁS se-RÉIS es-TÁS es-TÁIS es-ta-RÁS es-ta-RÉIS i-RÁS i-RÉIS
    te-NÉIS ten-DRÁS ten-DRÉIS ha-CÉIS ha-RÁS ha-RÉIS po-DÉIS po-DRÁS po-DRÉIS
    que-RÉIS que-RRÁS que-RRÉIS de-CÍS di-RÁS di-RÉIS ve-RÁS ve-RÉIS`,
  noneNeeded: `
    HA-blo HA-blas HA-bla ha-BLA-mos HA-blan ha-BLAS-te ha-BLAS-teis ha-BLA-ron
    ha-BLA-ba ha-BLA-bas ha-BLA-bais ha-BLA-ban ha-bla-RE-mos
    CO-mo CO-mes CO-me co-ME-mos CO-men co-MIS-te co-MI-mos co-MIS-teis co-MIE-ron co-me-RE-mos
    VI-vo VI-ves VI-ve vi-VI-mos VI-ven vi-VIS-te vi-VIS-teis vi-VIE-ron vi-vi-RE-mos
    em-PIE-zo em-PIE-zas em-PIE-za em-pe-ZA-mos em-PIE-zan em-pe-ZAS-te em-pe-ZAS-teis
    em-pe-ZA-ron em-pe-ZA-ba em-pe-ZA-bas em-pe-ZA-bais em-pe-ZA-ban em-pe-za-RE-mos
    DUER-mo DUER-mes DUER-me dor-MI-mos DUER-men dor-MIS-te dor-MIS-teis dur-MIE-ron dor-mi-RE-mos
    PI-do PI-des PI-de pe-DI-mos PI-den pe-DIS-te pe-DIS-teis pi-DIE-ron pe-di-RE-mos
    E-res SO-mos FUIS-te FUI-mos FUIS-teis FUE-ron E-ra E-ras E-rais E-ran se-RE-mos
    es-TA-mos es-TU-ve es-tu-VIS-te es-TU-vo es-tu-VI-mos es-tu-VIS-teis es-tu-VIE-ron
    es-TA-ba es-TA-bas es-TA-bais es-TA-ban es-ta-RE-mos
    VA-mos I-ba I-bas I-bais I-ban i-RE-mos
    TEN-go TIE-nes TIE-ne te-NE-mos TIE-nen
    TU-ve tu-VIS-te TU-vo tu-VI-mos tu-VIS-teis tu-VIE-ron ten-DRE-mos
    HA-go HA-ces HA-ce ha-CE-mos HA-cen
    HI-ce hi-CIS-te HI-zo hi-CI-mos hi-CIS-teis hi-CIE-ron ha-RE-mos
    PUE-do PUE-des PUE-de po-DE-mos PUE-den
    PU-de pu-DIS-te PU-do pu-DI-mos pu-DIS-teis pu-DIE-ron po-DRE-mos
    QUIE-ro QUIE-res QUIE-re que-RE-mos QUIE-ren
    QUI-se qui-SIS-te QUI-so qui-SI-mos qui-SIS-teis qui-SIE-ron que-RRE-mos
    DI-go DI-ces DI-ce de-CI-mos DI-cen
    DI-je di-JIS-te DI-jo di-JI-mos di-JIS-teis di-JE-ron di-RE-mos
    VE-o VE-mos VIS-te VI-mos VIS-teis VIE-ron ve-RE-mos`,
};
