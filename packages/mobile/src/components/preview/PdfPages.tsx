'use dom';

import type { DOMProps } from 'expo/dom';
import { getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// Bundled with the page, the worker's code runs without a URL to fetch it from, so also offline.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type MouseEvent,
  type ReactElement,
} from 'react';
import { PdfPage } from './PdfPage';

/** At this width, the print is about as large as the app's own text. */
const READING_WIDTH_PX = 860;

interface PdfPagesProps {
  /** Called once. Only JSON crosses into a web view, so the bytes come as numbers. */
  readPdf: () => Promise<number[]>;
  label: string;
  isZoomed: boolean;
  onToggleZoom: () => Promise<void>;
  onError: () => Promise<void>;
  dom?: DOMProps;
}

/** Draws a PDF's pages with pdf.js, as Android's web view has no viewer of its own. */
export default function PdfPages({
  readPdf,
  label,
  isZoomed,
  onToggleZoom,
  onError,
}: PdfPagesProps): ReactElement {
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  const viewport = useRef<HTMLDivElement>(null);
  const restoreTappedSpot = useRef<(() => void) | null>(null);
  const read = useEffectEvent(readPdf);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let isShown = true;
    const opening = read().then((data) => getDocument({ data, isEvalSupported: false }).promise);
    opening
      .then((pdf) =>
        Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1))),
      )
      .then((all) => isShown && setPages(all))
      .catch(() => (isShown ? fail() : undefined));
    return () => {
      isShown = false;
      opening.then((pdf) => pdf.destroy()).catch(() => undefined);
    };
  }, []);

  useLayoutEffect(() => {
    restoreTappedSpot.current?.();
    restoreTappedSpot.current = null;
  }, [isZoomed]);

  function zoomAround({ clientX, clientY, currentTarget: sheets }: MouseEvent<HTMLElement>): void {
    const before = sheets.getBoundingClientRect();
    restoreTappedSpot.current = () => {
      const after = sheets.getBoundingClientRect();
      viewport.current?.scrollBy(
        after.left + ((clientX - before.left) * after.width) / before.width - clientX,
        after.top + ((clientY - before.top) * after.height) / before.height - clientY,
      );
    };
    void onToggleZoom();
  }

  return (
    <div
      ref={viewport}
      role="region"
      aria-label={label}
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
    >
      <div
        onClick={zoomAround}
        style={{
          display: 'grid',
          gap: 12,
          padding: 12,
          boxSizing: 'border-box',
          width: isZoomed ? `max(${READING_WIDTH_PX}px, 150%)` : '100%',
          cursor: isZoomed ? 'zoom-out' : 'zoom-in',
          WebkitTapHighlightColor: 'transparent',
        }}
      >
        {pages.map((page) => (
          <PdfPage key={page.pageNumber} page={page} viewport={viewport} onError={onError} />
        ))}
      </div>
    </div>
  );
}
