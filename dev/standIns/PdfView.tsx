import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import type { PdfViewProps } from '../../src/services/device/types';
import PdfPages from './PdfPages';

/** A phone's web view cannot read the app's files, so the content is passed to `PdfPages` as text. */
async function readBase64(uri: string): Promise<string> {
  if (Platform.OS !== 'web') {
    return new File(uri).base64();
  }
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:.*?base64,/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function PdfView({ uri, style, onLoad, onPageChange, onError }: PdfViewProps): ReactElement {
  const [base64, setBase64] = useState<string | null>(null);
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    readBase64(uri).then(setBase64, () => reportError());
  }, [uri]);

  return (
    <View style={style}>
      {base64 !== null && (
        <PdfPages
          base64={base64}
          onLoad={(pageCount) => onLoad?.(pageCount)}
          onPageChange={(pageNumber) => onPageChange?.(pageNumber)}
          onError={() => onError?.()}
        />
      )}
    </View>
  );
}
