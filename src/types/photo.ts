import type { StoredFile } from '../services/device/types';

/** A photo on the server, or on the phone if `localFile` is given. An `Attachment` satisfies it. */
export interface Photo {
  fileKey: string;
  localFile?: StoredFile;
}

/** A serializable photo in durable storage. `fileKey` is the client-generated ID of its upload. */
export type LocalPhoto = Required<Photo>;
