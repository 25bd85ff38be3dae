import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSupplierCounts } from '../../hooks/supplier/useSuppliers';
import { EmptyState } from '../ui';

export function NoBuildingState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="business"
      title="Add a building first"
      message="A job needs an address for the supplier to go to."
      action={{
        label: 'Add building',
        icon: 'add',
        onPress: () => navigation.navigate('BuildingForm', { closesOnSave: true }),
      }}
    />
  );
}

export function NoSupplierState(): ReactElement {
  const navigation = useNavigation();
  const hasInvitations = Boolean(useSupplierCounts().data?.invited);
  return (
    <EmptyState
      icon="people"
      title={hasInvitations ? 'No supplier has joined yet' : 'Add a supplier first'}
      message={
        hasInvitations
          ? 'You can send this job as soon as a supplier signs in with the address that you invited.'
          : 'Invite a supplier by the e-mail address they sign in with.'
      }
      action={{ label: 'Add supplier', icon: 'add', onPress: () => navigation.navigate('SupplierForm') }}
    />
  );
}
