import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import type { DuvriVersion } from '../../types/api';
import { formatDate, formatTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { AppText, Card, ListRow, Tag, TagRow } from '../ui';

interface DuvriVersionCardProps {
  version: DuvriVersion;
}

export function DuvriVersionCard({ version }: DuvriVersionCardProps): ReactElement {
  const navigation = useNavigation();
  const { formatFileSize } = useFormatters();
  const { fileKey, fileName, uploadedAt, current } = version;
  return (
    <Card onPress={() => navigation.navigate('DocumentViewer', { fileKey, fileName })}>
      <ListRow
        icon="document-text"
        tone={current ? 'info' : 'neutral'}
        title={`Version of ${formatDate(uploadedAt)}`}
        subtitle={fileName}
        chevron
      />
      <TagRow>
        {current ? (
          <Tag label="Current" icon="shield-checkmark" tone="success" />
        ) : (
          <Tag label="Replaced" icon="archive" tone="neutral" />
        )}
        <AppText variant="secondary">
          {joinParts(`Uploaded at ${formatTime(uploadedAt)}`, formatFileSize(version.sizeBytes))}
        </AppText>
      </TagRow>
    </Card>
  );
}
