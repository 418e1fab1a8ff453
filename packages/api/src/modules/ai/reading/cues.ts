import { pattern } from './spans.ts';

// The words around a number that say what kind of figure it is. All match folded text: a pattern
// ending in $ is tried on what comes before the number, and one starting with ^ on what follows.

const VAT = String.raw`v\.?a\.?t\b\.?|t\.?v\.?a\b\.?|gst\b|(?:sales )?tax\b`;
const MONTH = pattern`jan(?:uary|vier|v)?|feb(?:ruary)?|fev(?:rier)?|march|mars|apr(?:il)?|avr(?:il)?
  |may|mai|june?|juin|july?|juil(?:let)?|aug(?:ust)?|aout|sept?(?:ember|embre)?|oct(?:ober|obre)?
  |nov(?:ember|embre)?|dec(?:ember|embre)?`;

export const PERCENT = /^ ?(?:%|per ?cent\b|pour ?cents?\b(?! euros))/;
export const VAT_BEFORE = pattern`\b${VAT}
  (?:[ :=(@,]|\b(?:rate|is|at|of|to|the|be|should|reduced|included|on top|a|de|c'est|est|au|taux
  |reduite?|comprise|incluse)\b)*$`;
export const VAT_AFTER = pattern`^ ?(?:de |of )?${VAT}`;
const PERCENT_WORD = '%|per ?cent|pour ?cents?';
/** Once one rate is called VAT, a second needn't be: "labour at 10 % VAT, parts at 20 %". */
export const NAMES_A_RATE = pattern`\b${VAT}(?: ?\d|(?:[^,.;\n]|[,.]\d){0,30}?${PERCENT_WORD})
  |${PERCENT_WORD} (?:de |of )?${VAT}`;
export const TAX_NOTE_BEFORE = /\b(?:ht|ttc)[ (+]*(?:a )?$/;
export const NO_VAT = pattern`\b(?:(?:no|sans|pas de|exoneree? de|franchise (?:en base )?de
  |(?:pas|non) (?:assujettie?|soumise?) a(?: la)?|exempt from|(?:don't|do not) (?:charge|add)
  |not registered for|(?:remove|drop|take off) the|(?:enleve|retire|supprime)[rz]? la) ${VAT}
  |take the ${VAT} off|not ${VAT}[ -]registered|zero[ -]rated
  |${VAT}[ -](?:exempt|free|not applicable|non applicable|does(?: not|n't) apply))`;
const INSIDE =
  /(?:included|inclusive|incl?|in(?: it| that| there|(?=$|[,.;]))|already in|comprise|incluse|dedans)\b/;
export const WITH_VAT = pattern`(?<![a-z])(?:t\.?t\.?c\b|toutes taxes|after ${VAT}
  |taxes? (?:included|comprises?|incluses?)
  |(?:inc|incl|including|includes?|inclusive of|dont)\b\.?[^.,;\n]{0,25}?\b${VAT}
  |${VAT}[^.,;\n]{0,25}?\b${INSIDE})`;
export const WITHOUT_VAT = pattern`(?<![a-z])(?:ht\b|hors (?:taxes?|tva)
  |(?:ex|excl|excluding|before|plus|add)\b\.? ?(?:la )?(?:[\d.,]+ ?% )?${VAT}|${VAT} (?:on top|en sus))
  |\+ ?(?:[\d.,]+ ?% )?${VAT}|(?:\bnot|n't) (?:inc[a-z.]* (?:of |the )?)?(?:[\d.,]+ ?% )?${VAT}
  |\b${VAT}[^.,;\n]{0,15}?(?:\bnot|n't|\bnon|\bpas) ${INSIDE}`;
/** "120 with VAT" may have it inside or on top. */
export const MAYBE_WITH_VAT = pattern`\b(?:gross\b|(?:with(?: the(?: [\d.]+ ?%)?)?|avec(?: la)?) ${VAT}(?! ?(?:\d|(?:at|of|a|de)\b)))`;
export const EVERY_PRICE =
  /\b(?:all|both|prices|everything|prix|tarifs|montants|tout|tous|deux)\b[^\d\n]{0,20}$/;

const WITHIN = String.raw`(?:[ :]|\b(?:is|it|in|within|for|of|to|date|a|de|est|sous|dans|pendant)\b)*$`;
export const DUE_BEFORE = pattern`\b(?:due|payable|payment|pay|paid|terms|net|echeance|paiement
  |reglement|regler|payer)${WITHIN}`;
export const DUE_AFTER = /^ (?:to pay|pour (?:payer|regler)|(?:payment )?terms|net\b|fin de mois)/;
export const DUE_AT_ONCE = pattern`\b(?:due|payable|payment|paiement|reglement)
  [ ](?:(?:up)?on receipt|immediately|today|(?:a|des) reception|comptant|immediat)\b`;
export const VALID_BEFORE = pattern`\b(?:valid|validity|good|open|holds|stands|expires?|valable
  |valide|validite)${WITHIN}`;

/** Dates, times of day, phone numbers, postcodes and a list's numbering, as they are typed. */
export const NOT_AN_AMOUNT = pattern`(?<![\d.,])\b(?:\d{4}-\d\d-\d\d|\d\d?[/.-]\d\d?[/.-]\d{2,4}
  |(?![13]/[24]\b)[0-3]?\d/[0-3]?\d|0\d(?:[ .-]?\d){8,9}|\d\d?(?:[:.]\d\d)? ?[ap]m|\d\d?:\d\d
  |\d\d? ?h(?:\d\d)? ?(?:a|-) ?\d\d? ?h(?:\d\d)?|[a-z]{1,2}\d[a-z\d]? \d(?!hr)[a-z]{2}
  |\d+(?:st|nd|rd|th|er|ere|eme))\b|\+\d\d(?:[ .-]?\d){8,11}|(?<=^|\n)\d\d?[.)](?= )`;
export const LABEL_BEFORE = pattern`(?:\b(?:number|numero|no\.|(?:at|for) no|ref|reference|order|po|commande|art
  |article|app?t|ap?part(?:e?ment)?|siret|siren|version|serie|turning|aged)|n°|#)[ .:#-]*$`;
/** "Episode 23" is a label, but in "edit the episode 150" the number is a price. */
export const SMALL_LABEL_BEFORE =
  /\b(?:episode|chapter|chapitre|plot|parcelle|after|before|apres) $/;
export const DAY_BEFORE = pattern`\b(?:${MONTH}|le|(?:mon|tues|wednes|thurs|fri|satur|sun)day the) $`;
const STREET = 'rue|avenue|av|bd|boulevard|impasse|allee|chemin|route|quai|place d[eu]s?';
export const STREET_BEFORE = pattern`\b${STREET}\b\D*$`;
export const LABEL_AFTER = pattern`^(?:[ -]?(?:mm|cm|millimet(?:re|er)s?|centimet(?:re|er)s?|k?w|kva
  |(?:kilo)?watts?|v|volts?|amps?|amperes?|btu|inch(?:es)?|pouces|foot|[gmt][bo](?<!to)|px|dpi
  |years?[ -]old|ans|o'clock|(?:e )?etage|bed(?:room)?|seater|wide|high(?! [a-z])|tall(?! [a-z]))|[abdt]|ma|"(?= \w)| ${MONTH}
  |,?(?: bis| ter)? ${STREET})
  (?![a-z'])`;
/** Tried on the text as typed, since only its capitals tell "14 Alder Row" from "14 plants a row". */
export const STREET_AFTER = pattern`^[a-z]?,? (?:[A-Z][\w']+ ){1,2}(?:[Ss]treet|St|[Rr]oad|Rd|[Ll]ane
  |[Aa]venue|Ave|Close|Row|Drive|Way|Court|Crescent|Gardens|Terrace|Place|Grove|Square|Hill|Mews)\b`;
/** A size in "a 200 L cylinder", but a quantity in "200 L of oil". */
export const BULK_SIZE = pattern`^[ -]?(?:l|lit(?:re|er)s?|kg|kilos?|ft|feet)\b
  (?!'| ?(?:of |de |d'|at |a |@|x))`;

export const ADJUSTMENT_BEFORE = pattern`(?:\b(?:discount|deposit|minus|less|rebate|already paid
  |gave me|knock|remise|reduction|rabais|ristourne|geste|acompte|moins|deja (?:paye|verse|regle))
  (?: paid| received| verse| recu| commerciale?| fidelite)?(?: of| de|:)? |(?:^| )-)$`;
export const ADJUSTMENT_AFTER = pattern`^ (?:off|discount|deposit|up ?front|already paid
  |de (?:remise|reduction|rabais)(?! en)|d'acompte|deja (?:paye|verse|regle)s?)\b`;

export const AT_BEFORE = /(?:\b(?:at|(?<!\by )a|(?:rate|taux) ?:)|@|(?<![a-z])x|(?<!^|\n)\*) ?$/;
/** All that stands between a quantity and its rate. */
export const TIMES = /^ ?(?:at|a|@|x|\*) ?$/;
export const COSTS_BEFORE = /\b(?:was|costs?|charged?|coute|prends|compte)(?: her| him| them)? $/;
export const SIZE_BEFORE = /\d(?: by | sur |\/)$/;
export const SIZE_AFTER = /^(?:(?: by | sur |\/)\d|(?!ht|ttc|ea|inc|ex|net)[a-z])/;
export const TAX_NOTE = pattern`^ ?(?:ht|ttc|hors taxes?|(?:plus|\+|ex|inc) ?${VAT})`;
export const PER =
  /^(?: ?\/ ?| (?:per|par|an?|the|every|de la|du|le|la) | (?:de )?l(?:['  ]|(?=heure)))/;
export const EACH_AFTER = pattern`^ ?(?:each|ea|apiece|a (?:piece|pop|head|time|go|pair(?! of))|pp|(?:la )?piece
  |pce|chacune?|chaque|l'une?)\b`;
export const HOURLY_AFTER = /^ ?p\/?h\b/;
const IS = String.raw`(?:[ :=]|'s|\b(?:is|of|to|at|de|est|a|c'est)\b)*$`;
export const HOURLY_BEFORE = pattern`\b(?:hourly(?: rate)?|(?:taux|tarif) horaire)${IS}`;
export const DAILY_BEFORE = pattern`\b(?:(?:day|daily) rate|tjm|(?:taux|tarif) jour(?:nalier)?)${IS}`;
export const WHOLE_BEFORE = pattern`\b(?:(?:fixed|flat)(?: fee| price| rate)|lump sum|total
  |comes to|forfait(?:aire)?|le tout(?: pour)?|a flat)${IS}`;
export const WHOLE_AFTER = pattern`^ (?:(?:as a )?(?:flat|fixed)|(?:in )?total|all[ -]in|altogether
  |(?:for )?the (?:lot|job|whole|pair|set)|for (?:both|all|everything)|(?:au |en )?forfait|en tout
  |au total|(?:pour )?(?:le tout|l'ensemble|le lot)|tout compris)\b`;

export const TOTAL = pattern`=|\b(?:total|so|that's|makes|comes to|all|altogether|before(?= ${VAT})
  |soit|donc|fait|en tout)\b`;

/** Between a figure and the one that it replaces. */
export const IN_PLACE_OF = pattern`^,? \(?(?:instead of|rather than|(?:and )?not
  |(?:au lieu|a la place) d[eu]s?|plutot que|et non|(?:et |non )?pas)
  (?: (?:the|my|usual|normal|rate|price|of|les?|mon|mes|tarif|prix|habituel|de))* $`;
export const CORRECTION = pattern`\b(?:no|nope|sorry|wait|hang on|actually|i mean|rather(?! than)|oops
  |make (?:it|that)|scratch that|tell a lie|correction|instead(?! of)|non|pardon|attends?|attendez|en fait
  |plutot(?! que)|enfin|finalement|je veux dire|je corrige|oups)\b`;
export const GOES_ON = /\b(?:and|plus|also|then|forgot|another|et|puis|aussi|oublie|autre)\b|\+/;
export const ENDS_AN_ITEM = pattern`[,;.!?](?= |$)|\n|${GOES_ON}`;
export const WITHDRAWAL = pattern`\b(?:scrap|scratch|forget|cancel|drop|skip|remove|delete
  |(?:take|leave)(?=(?: [a-z]+){0,3} (?:off|out)\b(?! to\b))|never mind|(?:don't|do not) (?:charge|bill|include)|no need for|get rid of
  |(?:(?:tu|on) l(?:'|[ae]s? ))?(?:enleve|retire|oublie|annule|supprime|vire|efface)[rsz]?
  |laissez? tomber|(?:compte|mets) pas)\b`;
