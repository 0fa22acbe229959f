/**
 * PDF.js draws each page on a canvas. The browser's own viewer would run a document's scripts, and
 * would offer Save and Print whatever the policy says.
 */
import { MAX_VIEWED_IMAGE_PIXELS } from '@bulkhead/protocol/limits/files';
import type { PDFDocumentLoadingTask, PDFDocumentProxy } from 'pdfjs-dist';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { PdfViewProps } from './types';

/** Sharp in the widest column on a dense screen. */
const LONGEST_SIDE_PIXELS = 2000;
const A4_RATIO = 210 / 297;

/** Put there by `app/web/pdfData.mts`. */
const dataUrl = (folder: string): string => new URL(`/pdfjs/${folder}/`, location.href).href;

async function load(bytes: Uint8Array): Promise<PDFDocumentLoadingTask> {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  return pdfjs.getDocument({
    // The worker takes the buffer away.
    data: bytes.slice(),
    // The content security policy allows no WebAssembly.
    useWasm: false,
    wasmUrl: dataUrl('wasm'),
    cMapUrl: dataUrl('cmaps'),
    standardFontDataUrl: dataUrl('standard_fonts'),
    maxImageSize: MAX_VIEWED_IMAGE_PIXELS,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  });
}

interface PageProps extends Pick<PdfViewProps, 'onUnreadable'> {
  pdf: PDFDocumentProxy;
  number: number;
}

function Page({ pdf, number, onUnreadable }: PageProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [aspectRatio, setAspectRatio] = useState(A4_RATIO);
  useEffect(() => {
    let shown = true;
    const draw = async (canvas: HTMLCanvasElement): Promise<void> => {
      const page = await pdf.getPage(number);
      if (!shown) return;
      const { width, height } = page.getViewport({ scale: 1 });
      const viewport = page.getViewport({ scale: LONGEST_SIDE_PIXELS / Math.max(width, height) });
      setAspectRatio(width / height);
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      await page.render({ canvas, viewport }).promise;
      page.cleanup();
    };
    if (canvasRef.current) draw(canvasRef.current).catch(() => shown && onUnreadable());
    return () => {
      shown = false;
    };
  }, [pdf, number, onUnreadable]);
  return (
    <View
      role="img"
      aria-label={t('files.viewer.page', { number, total: pdf.numPages })}
      style={[tw`mx-3 my-1.5 border border-divider bg-white`, { aspectRatio }]}
    >
      <canvas
        ref={canvasRef}
        style={{ position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' }}
      />
    </View>
  );
}

export function PdfView({ bytes, onUnreadable }: PdfViewProps): ReactElement | null {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  useEffect(() => {
    const loading = load(bytes);
    loading.then((task) => task.promise).then(setPdf, onUnreadable);
    return () =>
      void loading.then(
        (task) => task.destroy(),
        () => undefined,
      );
  }, [bytes, onUnreadable]);
  if (!pdf) return null;
  return (
    <FlatList
      data={Array.from({ length: pdf.numPages }, (_, index) => index + 1)}
      keyExtractor={String}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
      renderItem={({ item }) => <Page pdf={pdf} number={item} onUnreadable={onUnreadable} />}
    />
  );
}
