import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import type { FlatList } from 'react-native';

import { JobSectionHeader } from '../../components/job/JobSectionHeader';
import { DeletionSheet } from '../../components/queue/DeletionSheet';
import { PartialListNotice } from '../../components/queue/PartialListNotice';
import { ActionBar, Button, EmptyState, PagedList, Screen } from '../../components/ui';
import { TimelineSkeleton } from '../../components/update/TimelineSkeleton';
import { UpdateRow } from '../../components/update/UpdateRow';
import { useJobPreview, type JobPreview } from '../../hooks/job/useJob';
import { useQueueActions } from '../../hooks/queue/useQueueActions';
import type { UpdateEntry } from '../../hooks/update/updateEntries';
import { useHasUpdateDraft } from '../../hooks/update/useUpdateDraft';
import { useUpdates } from '../../hooks/update/useUpdates';
import { useConfirmation } from '../../hooks/useConfirmation';
import type { RootStackScreenProps } from '../../navigation/types';

function getEmptyMessage(job: JobPreview | undefined, canEdit: boolean): string {
  if (canEdit) {
    return 'Show the administrator how the work is going, with a note, photos or documents.';
  }
  return job?.status === 'active'
    ? 'The supplier’s progress, photos and documents appear here as they are posted.'
    : 'Nothing was posted on this job.';
}

export function UpdatesScreen({ navigation, route }: RootStackScreenProps<'Updates'>): ReactElement {
  const { jobId } = route.params;
  const { job } = useJobPreview(jobId);
  const { query, entries } = useUpdates(jobId);
  const hasDraft = useHasUpdateDraft(jobId);
  const { addWrite } = useQueueActions();
  const [targetId, setTargetId] = useState('');
  const { requestConfirmation, sheetProps } = useConfirmation(() =>
    addWrite({ type: 'deleteUpdate', jobId, targetId }),
  );
  const confirmDeletion = useCallback(
    (updateId: string) => {
      setTargetId(updateId);
      requestConfirmation();
    },
    [requestConfirmation],
  );
  const canEdit = job?.allowedActions.includes('edit_updates') ?? false;

  // The composer returns to a list that may be scrolled away from the update just posted.
  const listRef = useRef<FlatList<UpdateEntry>>(null);
  const queuedUpdateId = entries[0]?.sync ? entries[0].id : undefined;
  useEffect(() => {
    if (queuedUpdateId) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [queuedUpdateId]);

  return (
    <Screen
      header={<JobSectionHeader jobId={jobId} title="Updates" />}
      footer={
        (canEdit || hasDraft) && (
          <ActionBar>
            <Button
              label={hasDraft ? 'Continue your draft' : 'New update'}
              icon={hasDraft ? 'create-outline' : 'add'}
              onPress={() => navigation.navigate('UpdateComposer', { jobId })}
            />
          </ActionBar>
        )
      }
    >
      <PagedList
        ref={listRef}
        query={query}
        items={entries}
        gap={0}
        getKey={(entry) => entry.id}
        renderItem={(entry, index) => (
          <UpdateRow
            entry={entry}
            isLast={index === entries.length - 1}
            onDelete={canEdit ? confirmDeletion : undefined}
          />
        )}
        header={query.data === undefined && entries.length > 0 && <PartialListNotice query={query} />}
        skeleton={<TimelineSkeleton />}
        empty={<EmptyState icon="chatbubbles" title="No updates" message={getEmptyMessage(job, canEdit)} />}
      />
      <DeletionSheet
        {...sheetProps}
        title="Delete this update?"
        message="Its note, photos and documents are removed for the administrator too."
        confirmLabel="Yes, delete"
      />
    </Screen>
  );
}
