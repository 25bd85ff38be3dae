import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { colors, radius, spacing } from '../../theme';
import { AppText, ErrorState } from '../ui';

interface PdfReaderProps {
  /** `uri` of a `LocalFile`. */
  uri: string;
  /** Called once the pages are shown. */
  onLoad?: () => void;
}

/** Fills its parent with the pages of a PDF and a page counter. */
export function PdfReader({ uri, onLoad }: PdfReaderProps): ReactElement {
  const { PdfView } = useServices();
  const [pageCount, setPageCount] = useState(0);
  const [pageNumber, setPageNumber] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);

  function handleLoad(loadedPageCount: number): void {
    setPageCount(loadedPageCount);
    onLoad?.();
  }

  if (hasFailed) {
    return <ErrorState message="This PDF could not be shown on this phone." onRetry={() => setHasFailed(false)} />;
  }
  return (
    <View style={styles.reader}>
      <PdfView
        uri={uri}
        onLoad={handleLoad}
        onPageChange={setPageNumber}
        onError={() => setHasFailed(true)}
        style={styles.reader}
      />
      {pageCount > 1 && (
        <View style={styles.counter}>
          <AppText variant="tag" color="inverse" tabular>
            {pageNumber} of {pageCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** The `skeleton` of a `useServerPdf` query. */
export function PdfLoadingState(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading document" style={[styles.reader, styles.loading]}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="callout">Loading document…</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  reader: { flex: 1, backgroundColor: colors.control },
  loading: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  counter: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
});
