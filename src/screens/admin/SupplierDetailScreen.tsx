import type { ReactElement } from 'react';

import { JobHistoryList } from '../../components/job/JobHistoryList';
import { SupplierOverview } from '../../components/supplier/SupplierOverview';
import {
  ActionBar,
  Button,
  DetailHeader,
  IconButton,
  Notice,
  QueryFallback,
  Screen,
  ScrollScreen,
} from '../../components/ui';
import { useSupplier } from '../../hooks/supplier/useSuppliers';
import type { RootStackScreenProps } from '../../navigation/types';
import { getSupplierLinkName } from '../../utils/suppliers';

export function SupplierDetailScreen({ navigation, route }: RootStackScreenProps<'SupplierDetail'>): ReactElement {
  const { linkId } = route.params;
  const query = useSupplier(linkId);
  const link = query.data;

  if (!link) {
    return (
      <ScrollScreen header={<DetailHeader title="Supplier" />}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }

  const { supplierId } = link;
  const header = (
    <DetailHeader
      title={getSupplierLinkName(link)}
      subtitle="Supplier"
      right={
        <IconButton
          icon="create-outline"
          color="primary"
          label="Edit supplier"
          onPress={() => navigation.navigate('SupplierForm', { linkId })}
        />
      }
    />
  );

  if (supplierId === null) {
    return (
      <ScrollScreen header={header} refreshQuery={query}>
        <SupplierOverview link={link} />
        <Notice
          tone="info"
          title="Waiting for them to join"
          message="You can send them jobs once they sign in to Portone with this address and choose Supplier."
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <ActionBar>
          <Button icon="add" label="New job" onPress={() => navigation.navigate('NewJob', { supplierId })} />
        </ActionBar>
      }
    >
      <JobHistoryList
        filters={{ supplierId }}
        header={<SupplierOverview link={link} />}
        emptyMessage="Jobs that you send to this supplier will appear here."
      />
    </Screen>
  );
}
