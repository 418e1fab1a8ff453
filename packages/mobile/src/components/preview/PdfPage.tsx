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

/** Pixels per point: sharp when zoomed in, so zooming draws nothing again. */
const SCALE = 3;

interface PdfPageProps {
  page: PDFPageProxy;
  viewport: RefObject<HTMLElement | null>;
  onError: () => Promise<void>;
}

/** A page takes 18 MB once drawn, so it is drawn only while it is near the screen. */
export function PdfPage({ page, viewport, onError }: PdfPageProps): ReactElement {
  const sheet = useRef<HTMLDivElement>(null);
  const canvas = useRef<HTMLCanvasElement>(null);
  const [isNear, setNear] = useState(page.pageNumber === 1);
  const [text, setText] = useState('');
  const { width, height } = page.getViewport({ scale: SCALE });
  const fail = useEffectEvent((error: Error) => {
    if (error.name !== 'RenderingCancelledException') void onError();
  });

  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => setNear(entries.at(-1)?.isIntersecting ?? false),
      { root: viewport.current, rootMargin: '50%' },
    );
    if (sheet.current) observer.observe(sheet.current);
    return () => observer.disconnect();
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
    const canvasContext = isNear && canvas.current?.getContext('2d');
    if (!canvasContext) return;
    const drawing = page.render({ canvasContext, viewport: page.getViewport({ scale: SCALE }) });
    drawing.promise.catch((error: Error) => fail(error));
    return () => drawing.cancel();
  }, [page, isNear]);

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
        width={isNear ? width : 1}
        height={isNear ? height : 1}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      >
        {text}
      </canvas>
    </div>
  );
}
