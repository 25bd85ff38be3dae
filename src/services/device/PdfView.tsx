import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from './types';

const FIT_WIDTH = 0;

export function PdfView({ uri, style, onLoad, onPageChange, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      style={style}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onLoad?.(pageCount)}
      onPageChanged={(pageNumber) => onPageChange?.(pageNumber)}
      onError={() => onError?.()}
    />
  );
}
