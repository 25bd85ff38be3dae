import { useState, type ReactElement } from 'react';

import { PdfLoadingState, PdfReader } from '../../components/file/PdfReader';
import {
  ActionBar,
  Banner,
  Button,
  DetailHeader,
  EmptyState,
  QueryFallback,
  QueryView,
  Screen,
  ScrollScreen,
} from '../../components/ui';
import { useAcknowledgeDuvri } from '../../hooks/duvri/useAcknowledgeDuvri';
import { useServerPdf } from '../../hooks/file/useServerPdf';
import { useJob } from '../../hooks/job/useJob';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootStackScreenProps } from '../../navigation/types';
import { formatDate, formatDateTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';

export function DuvriScreen({ route }: RootStackScreenProps<'Duvri'>): ReactElement {
  const { jobId } = route.params;
  const isOnline = useIsOnline();
  const closeScreen = useCloseScreen();
  const jobQuery = useJob(jobId);
  const job = jobQuery.data;
  const duvri = job?.duvri;
  const pdfQuery = useServerPdf(duvri);
  const acknowledgeDuvri = useAcknowledgeDuvri(jobId);
  const [displayedVersionId, setDisplayedVersionId] = useState<string>();

  if (!job || !duvri) {
    return (
      <ScrollScreen header={<DetailHeader title="DUVRI" subtitle={job?.building.name} />}>
        {job ? (
          <EmptyState
            icon="shield"
            tone="neutral"
            title="No DUVRI on file"
            message="The administrator has not uploaded one for this building."
          />
        ) : (
          <QueryFallback query={jobQuery} skeleton={<PdfLoadingState />} />
        )}
      </ScrollScreen>
    );
  }

  const acknowledgementBar = duvri.ackAt === null && job.allowedActions.includes('acknowledge_duvri') && (
    <ActionBar
      error={acknowledgeDuvri.error?.message}
      hint={isOnline ? null : 'You can read it now. Connect to confirm.'}
    >
      <Button
        label="I have read this document"
        icon="checkmark"
        disabled={!isOnline || displayedVersionId !== duvri.id}
        loading={acknowledgeDuvri.isPending}
        onPress={() => acknowledgeDuvri.mutate(duvri.id, { onSuccess: () => closeScreen('DUVRI marked as read') })}
      />
    </ActionBar>
  );

  return (
    <Screen
      header={
        <DetailHeader
          title="DUVRI"
          subtitle={joinParts(`Version of ${formatDate(duvri.uploadedAt)}`, job.building.name)}
        />
      }
      banner={
        duvri.ackAt !== null && (
          <Banner
            tone="success"
            icon="shield-checkmark"
            message={`You read this version on ${formatDateTime(duvri.ackAt)}`}
          />
        )
      }
      footer={acknowledgementBar}
    >
      <QueryView query={pdfQuery} skeleton={<PdfLoadingState />}>
        {(file) => <PdfReader key={duvri.id} uri={file.uri} onLoad={() => setDisplayedVersionId(duvri.id)} />}
      </QueryView>
    </Screen>
  );
}
