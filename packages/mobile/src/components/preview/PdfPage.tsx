import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { shadow } from '@/theme/tokens';

/** Pixels per point, at which a page takes 18 MB. */
const MAX_SCALE = 3;

interface PdfPageProps {
  page: PDFPageProxy;
  viewport: RefObject<HTMLElement | null>;
  onError: () => Promise<void>;
}

/** Drawn at the screen's own resolution, and to spare memory, only while it is near the screen. */
export function PdfPage({ page, viewport, onError }: PdfPageProps): ReactElement {
  const sheet = useRef<HTMLDivElement>(null);
  const canvas = useRef<HTMLCanvasElement>(null);
  const [isNear, setNear] = useState(page.pageNumber === 1);
  const [text, setText] = useState('');
  const [pixelsAcross, setPixelsAcross] = useState(0);
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = isNear ? Math.min(pixelsAcross / width, MAX_SCALE) : 0;
  const fail = useEffectEvent((error: Error) => {
    if (error.name !== 'RenderingCancelledException') void onError();
  });

  useEffect(() => {
    const nearness = new IntersectionObserver(
      (entries) => setNear(entries.at(-1)?.isIntersecting ?? false),
      { root: viewport.current, rootMargin: '50%' },
    );
    const size = new ResizeObserver(([entry]) =>
      setPixelsAcross((entry?.contentRect.width ?? 0) * devicePixelRatio),
    );
    const observers = [nearness, size];
    for (const observer of observers) if (sheet.current) observer.observe(sheet.current);
    return () => observers.forEach((observer) => observer.disconnect());
  }, [viewport]);

  useEffect(() => {
    page
      .getTextContent()
      .then(({ items }) =>
        setText(
          items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join(''),
        ),
      )
      .catch((error: Error) => fail(error));
  }, [page]);

  useEffect(() => {
    const canvasContext = scale > 0 && canvas.current?.getContext('2d');
    if (!canvasContext) return;
    const drawing = page.render({ canvasContext, viewport: page.getViewport({ scale }) });
    drawing.promise.catch((error: Error) => fail(error));
    return () => drawing.cancel();
  }, [page, scale]);

  return (
    <div
      ref={sheet}
      data-testid="pdf-page"
      style={{
        position: 'relative',
        aspectRatio: width / height,
        background: 'white',
        boxShadow: shadow.card,
      }}
    >
      {/* Screen readers read what a canvas holds. */}
      <canvas
        ref={canvas}
        width={Math.round(width * scale)}
        height={Math.round(height * scale)}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      >
        {text}
      </canvas>
    </div>
  );
}
