import * as Linking from 'expo-linking';
import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { setPendingJobId } from '../../stores/pendingJobStore';
import { parseJobLink } from '../../utils/jobLinks';

function handleUrl(url: string | null): void {
  const jobId = url && parseJobLink(url);
  if (jobId) {
    setPendingJobId(jobId);
  }
}

/** Records the job of each opened link or tapped notification, including the one that launched the app. */
export function useJobLinkListener(): void {
  const { push } = useServices();

  useEffect(() => {
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => push.onNotificationOpened(setPendingJobId), [push]);
}
