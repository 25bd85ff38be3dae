import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useJobDraftStore } from '../../stores/jobDraftStore';
import { Banner } from '../ui';

/** Keeps a described job that was never sent, or whose send failed, from being forgotten. */
export function UnsentJobBanner(): ReactElement | null {
  const navigation = useNavigation();
  const isDescribed = useJobDraftStore(({ draft }) => Boolean(draft?.damageDescription.trim() || draft?.photos.length));
  const isSendUnconfirmed = useJobDraftStore((state) => state.isSendUnconfirmed);
  if (!isDescribed) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="document-text"
      message={isSendUnconfirmed ? 'Your last job may not have been sent' : 'You have an unsent job'}
      onPress={() => navigation.navigate('NewJob')}
    />
  );
}
