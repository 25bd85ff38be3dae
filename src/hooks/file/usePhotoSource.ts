import type { ImageSource } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { getFileUrl } from '../../services/api/fileTransfer';
import type { Photo } from '../../types/photo';
import { useAuthorizationHeaders } from '../session/useAuthorizationHeaders';

/** Returns the expo-image source of `photo`, or null while its local file is being looked up. */
export function usePhotoSource({ fileKey, localFile }: Photo, size: 'full' | 'thumbnail'): ImageSource | null {
  const { apiUrl, files } = useServices();
  const headers = useAuthorizationHeaders();
  const [lookup, setLookup] = useState<{ fileKey: string; source: ImageSource | null }>();
  const serverSource = useMemo(
    () => ({ uri: getFileUrl(apiUrl, fileKey, size), headers, cacheKey: `${fileKey}.${size}` }),
    [apiUrl, fileKey, headers, size],
  );

  useEffect(() => {
    if (localFile) {
      void files.find(localFile).then((file) => setLookup({ fileKey, source: file && { uri: file.uri } }));
    }
  }, [fileKey, files, localFile]);

  if (!localFile) {
    return serverSource;
  }
  // The local file is deleted once the server holds the photo.
  return lookup?.fileKey === fileKey ? (lookup.source ?? serverSource) : null;
}
