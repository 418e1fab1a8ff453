import { en } from './detail.en';
import { fr } from './detail.fr';

export const detail = { en, fr };
