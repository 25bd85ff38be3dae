import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import type { JobSummary } from '../../types/api';
import { formatShortAddress } from '../../utils/address';
import { formatRelativeTime, formatTimestamp } from '../../utils/dates';
import { isUrgentNow } from '../../utils/jobs';
import { getWorkTypeIcon } from '../../utils/workTypes';
import { AppText, Button, Card, IconText, ListRow, TagRow } from '../ui';
import { JobStatusTag, UrgencyTag } from './JobTags';

interface OfferCardProps {
  job: JobSummary;
}

/** A job offered to the supplier, with enough to decide on: address, damage and type of work. */
export function OfferCard({ job }: OfferCardProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const openOffer = (): void => navigation.navigate('JobDetail', { jobId: job.id });
  return (
    <Card
      urgent={isUrgentNow(job)}
      onPress={openOffer}
      footer={<Button label="View offer" size="small" onPress={openOffer} />}
    >
      <ListRow icon={getWorkTypeIcon(job.workType)} title={job.building.name} subtitle={job.workType} chevron>
        <AppText variant="secondary" numberOfLines={2} style={styles.address}>
          {formatShortAddress(job.building)}
        </AppText>
      </ListRow>
      <TagRow>
        <UrgencyTag urgency={job.urgency} />
        <JobStatusTag status={job.status} />
        <AppText variant="secondary" align="right" style={styles.time}>
          {formatRelativeTime(job.createdAt, now)}
        </AppText>
      </TagRow>
      <AppText variant="callout" numberOfLines={3}>
        {job.damageDescription}
      </AppText>
      {job.offerExpiresAt !== null && (
        <IconText icon="alarm-outline" color="warning" text={`Reply by ${formatTimestamp(job.offerExpiresAt, now)}`} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  address: { marginTop: -spacing.xs },
  time: { flexGrow: 1 },
});
