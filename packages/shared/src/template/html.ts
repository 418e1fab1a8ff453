/** Markup that is safe to print. Anything else that reaches `html` is escaped as text. */
export class Markup {
  readonly source: string;

  constructor(source: string) {
    this.source = source;
  }
}

export type Content = Markup | string | null | undefined | false | readonly Content[];

// They come with pasted text, and would print as boxes.
const CONTROL_CHARACTERS = /(?![\t\n\r])\p{Cc}/gu;

function toSource(content: Content): string {
  if (!content) return '';
  if (content instanceof Markup) return content.source;
  if (typeof content !== 'string') return content.map(toSource).join('');
  return content
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function html(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(parts.map((part, index) => part + toSource(contents[index])).join(''));
}

/** A user's text: it keeps its line breaks, and its own direction beside text of the other. */
export function typed(text: string): Markup {
  return html`<bdi>${text}</bdi>`;
}

/** A CSS string that can close neither its quotes nor the style element. */
export function cssString(text: string): string {
  const escape = (character: string): string => `\\${character.codePointAt(0)?.toString(16)} `;
  return `"${text.replace(/[^\w-]/gu, escape)}"`;
}
