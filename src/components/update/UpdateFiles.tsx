import type { ReactElement } from 'react';

import type { UpdateFile } from '../../hooks/update/updateEntries';
import { useUploadProgressStore } from '../../stores/queue/uploadProgressStore';
import { PhotoGrid } from '../file/PhotoGrid';
import { DocumentRow } from './DocumentRow';

interface UpdateFilesProps {
  files: UpdateFile[];
}

/** The photos and documents of an update, each with its progress while one of them is uploading. */
export function UpdateFiles({ files }: UpdateFilesProps): ReactElement {
  const upload = useUploadProgressStore((state) =>
    files.some(({ fileKey }) => fileKey === state.upload?.fileKey) ? state.upload : null,
  );

  function getTransferState({ fileKey, uploadState }: UpdateFile): { progress?: number; hasFailed: boolean } {
    const hasFailed = uploadState === 'failed';
    if (upload === null) {
      return { hasFailed };
    }
    return { hasFailed, progress: fileKey === upload.fileKey ? upload.fraction : Number(uploadState === 'uploaded') };
  }

  return (
    <>
      <PhotoGrid
        photos={files.filter(({ kind }) => kind === 'photo').map((file) => ({ ...file, ...getTransferState(file) }))}
      />
      {files
        .filter(({ kind }) => kind === 'document')
        .map((file) => (
          <DocumentRow key={file.fileKey} document={file} {...getTransferState(file)} />
        ))}
    </>
  );
}
