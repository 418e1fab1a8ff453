import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export interface Look {
  width: 320 | 390 | 1280;
  theme: 'light' | 'dark';
  textScale?: number;
}

const HEIGHTS = { 320: 568, 390: 844, 1280: 800 };

/** Runs in the page. A browser has no system text size, so this scales what a phone would. */
function scaleText(scale: number) {
  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, select, textarea')]
    .filter((text) => !text.closest('a[role=tab], [aria-hidden=true]'))
    .map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      const own = { fontSize: text.style.fontSize, lineHeight: text.style.lineHeight };
      return { text, fontSize, lineHeight, own };
    });
  for (const { text, fontSize, lineHeight } of texts) {
    text.style.fontSize = `calc(${fontSize} * ${scale})`;
    text.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
  return () => texts.forEach(({ text, own }) => Object.assign(text.style, own));
}

/** Runs in the page. The app can't see the scale of `scaleText`, so words may then have to split. */
function layoutFaults(mayWordsSplit: boolean) {
  const TARGETS =
    'a, button, input, select, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider], [role=listitem][tabindex]';
  const faults = new Set<string>();
  const top = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;

  for (const element of top.querySelectorAll('*')) {
    const box = element.getBoundingClientRect();
    const isShown = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!isShown || !box.width || element.closest('[aria-hidden=true], [data-testid=pdf-page] *'))
      continue;
    const name = (element.ariaLabel ?? element.textContent).slice(0, 40);

    if (element.matches(TARGETS) && Math.round(Math.min(box.width, box.height)) < 44)
      faults.add(`too small to tap: ${name}`);
    if (box.left < -1 || box.right > innerWidth + 1) faults.add(`off the screen: ${name}`);

    const words = element.firstChild;
    if (!(words instanceof Text) || element.matches('textarea')) continue;
    const room = element.parentElement.getBoundingClientRect();
    if (box.right > room.right + 1 && !element.closest('a[role=tab]'))
      faults.add(`out of its box: ${name}`);
    if (mayWordsSplit) continue;
    // Only an e-mail address may be too long for a line.
    for (const { 0: word, index } of words.data.matchAll(/\S+@\S+|[^ \n/-]+/g)) {
      const range = new Range();
      range.setStart(words, index);
      range.setEnd(words, index + word.length);
      const lines = new Set([...range.getClientRects()].map((part) => part.top));
      if (lines.size > 1 && !word.includes('@')) faults.add(`split over two lines: ${word}`);
    }
  }
  return [...faults];
}

async function accessibilityFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // The one frame holds the printed document, and runs no script.
    .options({ iframes: false, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

/** A list measures its rows in one frame, and places them in the next ones. */
async function resize(page: Page, width: number, height: number) {
  await page.setViewportSize({ width, height });
  await page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });
}

/** Makes the window as tall as what scrolls in it, since axe skips the colours that it can't see. */
async function unroll(page: Page) {
  const { width, height } = page.viewportSize();
  const hidden = await page.evaluate(() => {
    const top = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
    return [...top.querySelectorAll('div:not([aria-hidden=true] *)')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight);
  });
  if (hidden.some(Boolean)) await resize(page, width, height + Math.max(...hidden));
}

/** Checks what the page shows in each look, without reloading it. Pictures go to `folder`. */
export async function inspect(page: Page, name: string, looks: Look[], folder?: string) {
  const audited = new Set<Look['theme']>();
  for (const { width, theme, textScale = 1 } of looks) {
    const look = `${width}-${theme}-${textScale * 100}`;
    const where = `${name} at ${look}`;
    await page.emulateMedia({ colorScheme: theme });
    await resize(page, width, HEIGHTS[width]);
    const unscale = await page.evaluateHandle(scaleText, textScale);
    if (theme === 'light') await unroll(page);

    if (folder) await page.screenshot({ path: `${folder}/${look}/${name}.png` });
    expect.soft(await page.evaluate(layoutFaults, textScale > 1), where).toEqual([]);
    // Names, roles and contrast don't change with the width.
    if (!audited.has(theme)) {
      await unroll(page);
      expect.soft(await accessibilityFaults(page), where).toEqual([]);
      audited.add(theme);
    }
    await unscale.evaluate((restore) => restore());
  }
}
