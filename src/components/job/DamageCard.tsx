import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JobPreview } from '../../hooks/job/useJob';
import { spacing } from '../../theme';
import { isUrgentNow } from '../../utils/jobs';
import { getWorkTypeIcon } from '../../utils/workTypes';
import { PhotoGrid } from '../file/PhotoGrid';
import { AppText, Card, IconTile } from '../ui';
import { UrgencyTag } from './JobTags';

/** A longer type of work would wrap onto many lines at title size. */
const MAX_TITLE_LENGTH = 24;

interface DamageCardProps {
  job: JobPreview;
  /** A large title with an icon tile, for when the damage is the screen's subject. */
  prominent?: boolean;
  children?: ReactNode;
}

/** The type of work, urgency, damage description and photos. */
export function DamageCard({ job, prominent = false, children }: DamageCardProps): ReactElement {
  return (
    <Card urgent={isUrgentNow(job)}>
      <View style={styles.header}>
        {prominent && <IconTile icon={getWorkTypeIcon(job.workType)} />}
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant={prominent && job.workType.length <= MAX_TITLE_LENGTH ? 'title' : 'bodyStrong'}
            style={styles.title}
          >
            {job.workType}
          </AppText>
          <UrgencyTag urgency={job.urgency} />
        </View>
      </View>
      <AppText selectable variant={prominent ? 'body' : 'callout'}>
        {job.damageDescription}
      </AppText>
      <PhotoGrid photos={(job.fileKeys ?? []).map((fileKey) => ({ fileKey }))} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { maxWidth: '100%' },
});
