import { useState } from 'react';

import { editStatementDraft, useStatementDraftStore } from '../../stores/statementDraftStore';
import type { ReportTotals, StatementDefaults } from '../../types/api';
import {
  evaluateStatement,
  getDefaultValues,
  type StatementEvaluation,
  type StatementValues,
} from '../../utils/statementForm';
import { useFormatters } from '../useFormatters';

export interface StatementForm extends StatementEvaluation {
  values: StatementValues;
  isValid: boolean;
  hasWriteFailed: boolean;
  setValues: (changes: Partial<StatementValues>) => void;
  /** Makes the rate's error visible, which it is not while the rate is first typed. */
  touchLabourRate: () => void;
}

/** The form's state is the stored draft over `defaults`, so defaults that arrive late never replace typed text. */
export function useStatementForm(
  jobId: string,
  defaults: StatementDefaults | undefined,
  reportTotals: ReportTotals,
): StatementForm {
  const { locale } = useFormatters();
  const draft = useStatementDraftStore((state) => state.draftsByJobId[jobId]);
  const hasWriteFailed = useStatementDraftStore.useHasWriteFailed();
  const [isRateTouched, setIsRateTouched] = useState(false);
  const values = { ...getDefaultValues(defaults, locale), ...draft };
  const { amounts, errors } = evaluateStatement(values, reportTotals, locale);
  return {
    values,
    amounts,
    errors: isRateTouched ? errors : { ...errors, labourRate: undefined },
    isValid: !Object.values(errors).some(Boolean),
    hasWriteFailed,
    setValues: (changes) => editStatementDraft(jobId, changes),
    touchLabourRate: () => setIsRateTouched(true),
  };
}
