import { WITHDRAWAL } from '../reading/cues.ts';
import { pattern } from '../reading/spans.ts';

// Words without which a request can't be asking for that kind of edit. All match folded text.

export const MORE = pattern`\+|\b(?:more|extra|another|additional|add|up|raise|increase
  |(?:r?ajoute|augmente)[rz]?|(?:de|en) plus|supplementaires?)\b`;
export const LESS = pattern`\b(?:less|fewer|off|down|lower|reduce|cut|remove|moins|reduis
  |(?:baisse|diminue|enleve|retire)[rz]?)\b`;
export const REMOVAL = pattern`${WITHDRAWAL}|(?:\b(?:no|not|without|off|out|pas|plus de|sans)|n't)\b`;
export const ONE_OF_THEM = /\b(?:one of|(?:an?|one|une?) (?!off|out)[a-z]+)\b/;
export const KEEPING = /\b(?:keep|leave|stays?|(?:garde|laisse)[rz]?)\b/;
export const EVERY_LINE = /\b(?:all|every|everything|both|tout|tous|toutes|partout|les deux)\b/;
