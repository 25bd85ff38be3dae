'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { getDocument, type PDFDocumentProxy } from 'unpdf/pdfjs';

const PAGE_WIDTH_PIXELS = 1200;

interface PdfPageProps {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  onVisible: (pageNumber: number) => void;
}

async function drawPage(pdf: PDFDocumentProxy, pageNumber: number, canvas: HTMLCanvasElement): Promise<void> {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: PAGE_WIDTH_PIXELS / page.getViewport({ scale: 1 }).width });
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
}

/** Draws its page when it first scrolls into view. */
function PdfPage({ pdf, pageNumber, onVisible }: PdfPageProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [isDrawn, setIsDrawn] = useState(false);
  const reportVisible = useEffectEvent(() => onVisible(pageNumber));

  useEffect(() => {
    const canvas = canvasRef.current;
    if (canvas === null) {
      return;
    }
    let drawing: Promise<void> | undefined;
    const observer = new IntersectionObserver(
      ([entry]) => {
        if (entry?.isIntersecting) {
          drawing ??= drawPage(pdf, pageNumber, canvas).then(() => setIsDrawn(true));
        }
        if (entry !== undefined && entry.intersectionRatio >= 0.6) {
          reportVisible();
        }
      },
      { threshold: [0, 0.6] },
    );
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [pdf, pageNumber]);

  const label = `${isDrawn ? 'Page' : 'Loading page'} ${pageNumber} of ${pdf.numPages}`;
  return <canvas ref={canvasRef} width={210} height={297} role="img" aria-label={label} style={styles.page} />;
}

interface PdfPagesProps {
  base64: string;
  onLoad: (pageCount: number) => void;
  onPageChange: (pageNumber: number) => void;
  onError: () => void;
  dom?: DOMProps;
}

/** An Expo DOM component: it renders inline in the browser and in a web view on a phone. */
export default function PdfPages({ base64, onLoad, onPageChange, onError }: PdfPagesProps): ReactElement {
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    getDocument({ data: atob(base64), useSystemFonts: true }).promise.then(
      (loadedPdf) => {
        if (isCurrent) {
          setPdf(loadedPdf);
          reportLoad(loadedPdf.numPages);
        }
      },
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [base64]);

  return (
    <div role="document" aria-label="PDF pages" tabIndex={0} style={styles.pages}>
      {pdf !== null &&
        Array.from({ length: pdf.numPages }, (_, index) => (
          <PdfPage key={index} pdf={pdf} pageNumber={index + 1} onVisible={onPageChange} />
        ))}
    </div>
  );
}

const styles = {
  pages: { position: 'absolute', inset: 0, overflowY: 'auto' },
  page: { display: 'block', width: '100%', marginBottom: 10, background: 'white' },
} satisfies Record<string, CSSProperties>;
