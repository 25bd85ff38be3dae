import { useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

interface CameraAccess {
  /** Null until the system has answered. */
  permission: PermissionResponse | null;
  requestPermission: () => void;
}

/** Requests the camera permission on mount, and reads it again when the user returns from the system settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ request: true });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        void getPermission();
      }
    });
    return () => subscription.remove();
  }, [getPermission]);
  return { permission, requestPermission: () => void requestPermission() };
}
