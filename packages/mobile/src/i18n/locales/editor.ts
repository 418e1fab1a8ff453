import { en } from './editor.en';
import { fr } from './editor.fr';

export const editor = { en, fr };
