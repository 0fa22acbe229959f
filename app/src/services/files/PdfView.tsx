import { useEffect, useState, type ReactElement } from 'react';
import PdfRendererView from 'react-native-pdf-renderer';
import { useTheme } from '../../context/ThemeContext';
import { leaseFile } from './phoneDisk';
import type { PdfViewProps } from './types';

/** The system's renderer reads only files, so there is one for as long as this is on screen. */
export function PdfView({ bytes, onUnreadable }: PdfViewProps): ReactElement | null {
  const { tw } = useTheme();
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const leasing = leaseFile(bytes, 'document.pdf');
    leasing.then((lease) => setUri(lease.uri), onUnreadable);
    return () =>
      void leasing.then(
        (lease) => lease.release(),
        () => undefined,
      );
  }, [bytes, onUnreadable]);
  if (!uri) return null;
  return <PdfRendererView source={uri} onError={onUnreadable} style={tw`flex-1 bg-ground`} />;
}
