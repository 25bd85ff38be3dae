import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { PickedPhoto } from '../../services/device/types';
import type { LocalPhoto } from '../../types/photo';

export const MAX_PHOTO_COUNT = 10;

/** Holds the `directory` of the open picker, so that photos recovered after a restart go to the form that asked. */
const OPEN_PICKER_KEY = 'photoPicker.directory';

export type PhotoOrigin = 'camera' | 'gallery';

interface PhotoPickerOptions {
  /** Durable directory for the copies. It must be unique to the user and the form. */
  directory: string;
  /** Number of photos that the form already holds. */
  photoCount: number;
  onAdd: (photos: LocalPhoto[]) => void;
}

export interface PhotoPickerResult {
  addPhotos: (origin: PhotoOrigin) => Promise<void>;
  remainingCount: number;
  /** True until the picked photos are converted and copied. A form sent meanwhile would go without them. */
  isAdding: boolean;
  failure: 'cameraDenied' | 'unreadable' | null;
}

/** Picks photos and copies them out of the cache directory, which the system may clear at any time. */
export function usePhotoPicker({ directory, photoCount, onAdd }: PhotoPickerOptions): PhotoPickerResult {
  const { photoPicker, files, durableStorage } = useServices();
  const [isAdding, setIsAdding] = useState(false);
  const [failure, setFailure] = useState<PhotoPickerResult['failure']>(null);
  const remainingCount = MAX_PHOTO_COUNT - photoCount;

  async function importPhotos(getPhotos: () => Promise<PickedPhoto[]>): Promise<void> {
    setFailure(null);
    setIsAdding(true);
    const photos: LocalPhoto[] = [];
    try {
      await durableStorage.setItem(OPEN_PICKER_KEY, directory);
      const pickedFiles = await getPhotos().finally(() => durableStorage.removeItem(OPEN_PICKER_KEY));
      for (const file of pickedFiles.slice(0, remainingCount)) {
        if (file === null) {
          setFailure('unreadable');
        } else {
          photos.push({ fileKey: randomUUID(), localFile: await files.save(file, directory) });
        }
      }
    } catch {
      setFailure('unreadable');
    }
    if (photos.length > 0) {
      onAdd(photos);
    }
    setIsAdding(false);
  }

  async function takePhoto(): Promise<PickedPhoto[]> {
    const result = await photoPicker.takePhoto();
    if (result.status === 'denied') {
      setFailure('cameraDenied');
      return [];
    }
    return result.photos;
  }

  const importPendingPhotos = useEffectEvent(() => importPhotos(() => photoPicker.getPendingPhotos()));

  useEffect(() => {
    void durableStorage.getItem(OPEN_PICKER_KEY).then(async (openDirectory) => {
      if (openDirectory === directory) {
        await importPendingPhotos();
      }
    });
  }, [directory, durableStorage]);

  return {
    addPhotos: (origin) => importPhotos(origin === 'camera' ? takePhoto : () => photoPicker.pickPhotos(remainingCount)),
    remainingCount,
    isAdding,
    failure,
  };
}
