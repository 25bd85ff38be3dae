import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useBuildingCounts } from '../../hooks/building/useBuildings';
import { useSupplierCounts } from '../../hooks/supplier/useSuppliers';
import { Button, Card, Divider, ListRow, QueryFallback, StepList, type ButtonAction, type Step } from '../ui';

interface SetupStep {
  label: string;
  detail: string;
  isDone: boolean;
  action: ButtonAction;
}

/** Leads an administrator without jobs to a first building, supplier and job. */
export function SetupChecklist(): ReactElement {
  const navigation = useNavigation();
  const buildingCounts = useBuildingCounts();
  const supplierCounts = useSupplierCounts();
  if (!buildingCounts.data || !supplierCounts.data) {
    return <QueryFallback query={buildingCounts.data ? supplierCounts : buildingCounts} />;
  }

  const isAwaitingSupplier = supplierCounts.data.active === 0 && supplierCounts.data.invited > 0;
  const jobStep: SetupStep = {
    label: 'Your first job',
    detail: 'Send it and follow the reply live.',
    isDone: false,
    action: { label: 'New job', onPress: () => navigation.navigate('NewJob') },
  };
  const setupSteps: SetupStep[] = [
    {
      label: 'A building',
      detail: 'It gets its own check-in QR code.',
      isDone: buildingCounts.data.total > 0,
      action: { label: 'Add building', onPress: () => navigation.navigate('BuildingForm') },
    },
    {
      label: 'A supplier',
      detail: isAwaitingSupplier ? 'Invited. Waiting for them to sign in.' : 'Invite them by e-mail.',
      isDone: supplierCounts.data.active > 0,
      action: {
        label: isAwaitingSupplier ? 'Add another supplier' : 'Add supplier',
        onPress: () => navigation.navigate('SupplierForm'),
      },
    },
    jobStep,
  ];
  const currentStep = setupSteps.find((step) => !step.isDone) ?? jobStep;

  function getStepState(step: SetupStep): Step['state'] {
    if (step.isDone) {
      return 'done';
    }
    return step === currentStep ? 'current' : 'upcoming';
  }

  return (
    <Card footer={<Button icon="add" {...currentStep.action} />}>
      <ListRow
        icon="flag"
        title="Welcome to Portone"
        subtitle="Three steps, and you are ready for the next emergency."
        maxLineCount={0}
      />
      <Divider />
      <StepList
        steps={setupSteps.map((step) => ({ label: step.label, detail: step.detail, state: getStepState(step) }))}
      />
    </Card>
  );
}
