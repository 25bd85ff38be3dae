import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** Calls `listener` after each navigation that ends on a screen of a job. */
export function useOpenedJobListener(listener: (jobId: string) => void): void {
  const navigation = useContext(NavigationContainerRefContext);
  useEffect(
    () =>
      navigation?.addListener('state', () => {
        const params = navigation.getCurrentRoute()?.params;
        if (params && 'jobId' in params && typeof params.jobId === 'string') {
          listener(params.jobId);
        }
      }),
    [navigation, listener],
  );
}
