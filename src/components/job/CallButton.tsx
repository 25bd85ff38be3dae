import type { ReactElement } from 'react';

import { useExternalLinks } from '../../hooks/useExternalLinks';
import type { JobParty } from '../../types/api';
import { getPartyName } from '../../utils/jobs';
import { IconButton } from '../ui';

interface CallButtonProps {
  party: JobParty;
}

/** Renders nothing if `party` has no visible phone number. */
export function CallButton({ party }: CallButtonProps): ReactElement | null {
  const { callPhone } = useExternalLinks();
  const { phone } = party;
  return phone ? (
    <IconButton icon="call" tone="success" label={`Call ${getPartyName(party)}`} onPress={() => callPhone(phone)} />
  ) : null;
}
