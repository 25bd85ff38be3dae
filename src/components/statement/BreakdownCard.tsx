import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import type { Statement } from '../../types/api';
import { formatDuration } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { Card, Divider, KeyValueRow, SectionHeader, Tag, TagRow } from '../ui';
import { ExtraLineRow } from './ExtraLineRow';
import { HoursMismatchNotice } from './HoursMismatchNotice';
import { MaterialRows } from './MaterialRows';

interface StatementProps {
  statement: Statement;
}

function ScannedTimeTags({ statement }: StatementProps): ReactElement {
  const { scannedSeconds, visitCount, autoClosedVisitCount, hoursDiffer } = statement;
  return (
    <TagRow>
      {visitCount === 0 ? (
        <Tag icon="qr-code" tone="neutral" label="No visits scanned" />
      ) : (
        <Tag
          icon="qr-code"
          tone={hoursDiffer ? 'neutral' : 'success'}
          label={`${formatDuration(scannedSeconds)} on site, ${formatCount(visitCount, 'visit')}`}
        />
      )}
      {autoClosedVisitCount > 0 && <Tag icon="alarm" tone="warning" label={`${autoClosedVisitCount} auto-closed`} />}
    </TagRow>
  );
}

export function BreakdownCard({ statement }: StatementProps): ReactElement {
  const navigation = useNavigation();
  const { formatHours, formatMoney } = useFormatters();
  const { jobId, labourHours, labourRateCents, extraLines } = statement;
  const materialLines = statement.lines.filter((line) => line.kind === 'material');
  const visitsAction = { label: 'See visits', onPress: () => navigation.navigate('JobVisits', { jobId }) };
  return (
    <Card>
      <SectionHeader title="Labour" />
      <KeyValueRow
        label={labourHours > 0 ? `${formatHours(labourHours)} × ${formatMoney(labourRateCents)}` : 'No hours billed'}
        value={formatMoney(statement.labourCents)}
      />
      <ScannedTimeTags statement={statement} />
      <HoursMismatchNotice statement={statement} action={statement.visitCount > 0 ? visitsAction : undefined} />
      {materialLines.length > 0 && (
        <>
          <Divider />
          <SectionHeader title="Materials" />
          <MaterialRows lines={materialLines} materialsCents={statement.materialsCents} />
        </>
      )}
      {extraLines.length > 0 && (
        <>
          <Divider />
          <SectionHeader title="Extra lines" />
          {extraLines.map((line, index) => (
            <ExtraLineRow key={index} line={line} />
          ))}
        </>
      )}
      <Divider />
      <KeyValueRow emphasized label="Total" value={formatMoney(statement.totalCents)} />
    </Card>
  );
}
