import { WITHDRAWAL } from '../reading/cues.ts';
import { pattern } from '../reading/spans.ts';

// Words that bear out the kind of edit that the model chose. All match folded text.

export const MORE = pattern`\+|\b(?:more|extra|another|additional|add|up|raise|increase
  |(?:r?ajoute|augmente)[rsz]?|(?:de|en) plus|supplementaires?)\b`;
export const LESS = pattern`\b(?:less|fewer|off|down|lower|reduce|cut|remove|moins|reduis
  |(?:baisse|diminue|enleve|retire)[rsz]?)\b`;
export const REMOVAL = pattern`${WITHDRAWAL}
  |(?:\b(?:no|not|without|off|out|lose|ditch|(?<!(?:change|bouge)(?:nt)? )pas|plus de|sans|suppr)|n't)\b`;
/** Unlike a mere "no" or "off", these say by themselves that something is to go. */
export const UNWANTED = pattern`${WITHDRAWAL}|n't (?:need|want)\b|\bveu(?:t|lent) (?:pas|plus)\b`;
export const NOT_REMOVING = pattern`(?:n't|\bnot) ${WITHDRAWAL}|${WITHDRAWAL} pas\b`;
export const ONE = /(?<!\b(?:the(?: [a-z]+)?|this|that|last) )\bone\b/;
export const ONE_OF_THEM = pattern`${ONE}|\b(?:an?|another|une?) (?!off|out)[a-z]+`;
export const REPLACING =
  /\b(?:change[rsz]?|passe[rsz]?|should be|make (?:it|the)|instead|au lieu)\b/;
export const NAMING = pattern`\b(?:cliente?|customer|name|nom|for|pour|chez|bill|invoice|factur[a-z]+
  |mr|mrs|ms|miss|mister|missus|mme|monsieur|madame)\b`;
export const ALL_BUT = pattern`\b(?:except|apart from|(?:all|everything) but|sauf|tout a part
  |(?:only|just) keep|(?:keep|garde[rsz]?) (?:only|just|juste|que|seulement))\b`;
export const KEEPING = pattern`\b(?:keep|leave(?!.* for now)|stays?|(?:garde|laisse)[rsz]?(?! tomber)
  |(?:change|bouge)(?:nt)? pas)\b`;
export const EVERY_LINE = /\b(?:all|every|everything|both|tout|tous|toutes|partout|les deux)\b/;
