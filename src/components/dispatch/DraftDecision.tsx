import type { ReactElement } from 'react';

import type { JobDraft } from '../../stores/jobDraftStore';
import { ActionBar, Button, DetailHeader, Notice, ScrollScreen, type ButtonAction, type NoticeProps } from '../ui';
import { DraftSummaryCard } from './DraftSummaryCard';

interface DraftDecisionProps {
  draft: JobDraft;
  notice: NoticeProps;
  primaryAction: ButtonAction;
  secondaryAction: ButtonAction;
}

/** Stands in for the form while the user has to decide what happens to the stored draft. */
export function DraftDecision({ draft, notice, primaryAction, secondaryAction }: DraftDecisionProps): ReactElement {
  return (
    <ScrollScreen
      header={<DetailHeader title="New job" leftButton="close" />}
      footer={
        <ActionBar summary={<Button {...primaryAction} />}>
          <Button variant="outline" {...secondaryAction} />
        </ActionBar>
      }
    >
      <Notice prominent {...notice} />
      <DraftSummaryCard draft={draft} />
    </ScrollScreen>
  );
}
