export { footerWords, renderDocument, type RenderOptions } from './render.ts';
export { PAGE } from './styles.ts';
