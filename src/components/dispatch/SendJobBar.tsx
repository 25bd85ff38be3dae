import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { JobSender } from '../../hooks/dispatch/useSendJob';
import type { RankedSupplier } from '../../types/api';
import type { LocalPhoto } from '../../types/photo';
import { getPartyName } from '../../utils/jobs';
import { ActionBar, Button } from '../ui';

interface SendJobBarProps {
  sender: JobSender;
  supplier: RankedSupplier | undefined;
  photos: LocalPhoto[];
  /** The first field error, which may be scrolled out of view. */
  fieldError: string | undefined;
}

export function SendJobBar({ sender, supplier, photos, fieldError }: SendJobBarProps): ReactElement {
  const { submitForm } = useFormikContext();
  const { isSending, upload, error, stopUpload } = sender;
  const uploadNumber = isSending ? photos.findIndex((photo) => photo.fileKey === upload?.fileKey) + 1 : 0;
  const sendLabel = supplier ? `Send to ${getPartyName(supplier)}` : 'Send job';

  function submit(): void {
    Keyboard.dismiss();
    void submitForm();
  }

  return (
    <ActionBar
      error={fieldError ?? (error && `${error.message} Your draft is saved.`)}
      secondary={uploadNumber > 0 && <Button label="Stop" variant="outline" onPress={stopUpload} />}
    >
      <Button
        label={uploadNumber > 0 ? `Photo ${uploadNumber} of ${photos.length}` : sendLabel}
        icon="paper-plane"
        loading={isSending}
        onPress={submit}
      />
    </ActionBar>
  );
}
