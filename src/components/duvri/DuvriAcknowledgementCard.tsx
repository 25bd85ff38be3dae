import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { DuvriAcknowledgement } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { formatJobTitle } from '../../utils/jobs';
import { joinParts } from '../../utils/text';
import { Avatar, Card, Divider, IconText, ListRow } from '../ui';

interface DuvriAcknowledgementCardProps {
  acknowledgement: DuvriAcknowledgement;
  isCurrentVersion: boolean;
}

export function DuvriAcknowledgementCard({
  acknowledgement,
  isCurrentVersion,
}: DuvriAcknowledgementCardProps): ReactElement {
  const navigation = useNavigation();
  const { jobId, jobNumber, supplierName, supplierCompany, versionUploadedAt, ackAt } = acknowledgement;
  return (
    <Card onPress={() => navigation.navigate('JobDetail', { jobId })}>
      <ListRow
        leading={<Avatar name={supplierName} />}
        title={supplierName}
        subtitle={joinParts(formatJobTitle({ number: jobNumber }), supplierCompany)}
        chevron
      />
      <Divider />
      <IconText icon="checkmark-done" color="default" text={`Read on ${formatDateTime(ackAt)}`} />
      <IconText
        icon={isCurrentVersion ? 'shield-checkmark' : 'archive'}
        color={isCurrentVersion ? 'success' : 'secondary'}
        text={`${isCurrentVersion ? 'Current' : 'Replaced'} version of ${formatDateTime(versionUploadedAt)}`}
      />
    </Card>
  );
}
