import { useState, type ReactElement } from 'react';

import { DuvriAcknowledgementCard } from '../../components/duvri/DuvriAcknowledgementCard';
import { DuvriUploadBar } from '../../components/duvri/DuvriUploadBar';
import { DuvriVersionCard } from '../../components/duvri/DuvriVersionCard';
import { DetailHeader, EmptyState, PagedList, Screen, SegmentedControl } from '../../components/ui';
import { useBuilding } from '../../hooks/building/useBuildings';
import { useDuvriAcknowledgements, useDuvriVersions } from '../../hooks/duvri/useDuvriHistory';
import type { RootStackScreenProps } from '../../navigation/types';

const SECTIONS = [
  { value: 'versions', label: 'Versions' },
  { value: 'acknowledgements', label: 'Read by' },
] as const;

type Section = (typeof SECTIONS)[number]['value'];

export function BuildingDuvriScreen({ route }: RootStackScreenProps<'BuildingDuvri'>): ReactElement {
  const { buildingId } = route.params;
  const { data: building } = useBuilding(buildingId);
  const versions = useDuvriVersions(buildingId);
  const acknowledgements = useDuvriAcknowledgements(buildingId);
  const [section, setSection] = useState<Section>('versions');
  const currentVersion = versions.items.find((version) => version.current) ?? building?.duvri;
  const sectionControl = currentVersion && (
    <SegmentedControl label="History" options={SECTIONS} value={section} onChange={setSection} />
  );

  return (
    <Screen
      header={<DetailHeader title="DUVRI" subtitle={building?.name} />}
      footer={<DuvriUploadBar buildingId={buildingId} hasVersion={Boolean(currentVersion)} />}
    >
      {section === 'versions' ? (
        <PagedList
          {...versions}
          header={sectionControl}
          getKey={(version) => version.id}
          renderItem={(version) => <DuvriVersionCard version={version} />}
          empty={
            <EmptyState
              icon="shield"
              tone="warning"
              title="No DUVRI on file"
              message="Upload the building’s interference risk assessment, and suppliers will read it before they check in. Until then, each visit records that none was on file."
            />
          }
        />
      ) : (
        <PagedList
          {...acknowledgements}
          header={sectionControl}
          getKey={(acknowledgement) => acknowledgement.id}
          renderItem={(acknowledgement) => (
            <DuvriAcknowledgementCard
              acknowledgement={acknowledgement}
              isCurrentVersion={acknowledgement.duvriVersionId === currentVersion?.id}
            />
          )}
          empty={
            <EmptyState
              icon="people"
              title="Nobody has read it yet"
              message="A supplier confirms the current version on each job, before checking in."
            />
          }
        />
      )}
    </Screen>
  );
}
