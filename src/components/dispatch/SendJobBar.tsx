import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { JobSender } from '../../hooks/dispatch/useSendJob';
import type { SupplierSelection } from '../../hooks/dispatch/useSupplierSelection';
import type { LocalPhoto } from '../../types/photo';
import { getPartyName } from '../../utils/jobs';
import { ActionBar, Button } from '../ui';
import { TradeMismatchNote } from './TradeMismatchNote';

interface SendJobBarProps {
  sender: JobSender;
  selection: SupplierSelection;
  photos: LocalPhoto[];
  isAddingPhotos: boolean;
  isDraftSaved: boolean;
  /** The first field error, which may be scrolled out of view. */
  fieldError: string | undefined;
}

export function SendJobBar({
  sender,
  selection,
  photos,
  isAddingPhotos,
  isDraftSaved,
  fieldError,
}: SendJobBarProps): ReactElement {
  const { submitForm } = useFormikContext();
  const { supplier, criteria, isRankingCurrent } = selection;
  const { isSending, upload, error, stopUpload } = sender;
  const uploadNumber = isSending ? photos.findIndex((photo) => photo.fileKey === upload?.fileKey) + 1 : 0;
  const sendLabel = supplier ? `Send to ${getPartyName(supplier)}` : 'Send job';
  const sendError = error && isDraftSaved ? `${error.message} Your draft is saved.` : error?.message;

  function submit(): void {
    Keyboard.dismiss();
    void submitForm();
  }

  return (
    <ActionBar
      error={fieldError ?? sendError}
      hint={isAddingPhotos ? 'Adding your photos…' : null}
      summary={supplier && isRankingCurrent && <TradeMismatchNote supplier={supplier} workType={criteria.workType} />}
      secondary={uploadNumber > 0 && <Button label="Stop" variant="outline" onPress={stopUpload} />}
    >
      <Button
        label={uploadNumber > 0 ? `Photo ${uploadNumber} of ${photos.length}` : sendLabel}
        icon="paper-plane"
        loading={isSending}
        disabled={isAddingPhotos}
        onPress={submit}
      />
    </ActionBar>
  );
}
