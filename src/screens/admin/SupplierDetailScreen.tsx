import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { JobHistoryList } from '../../components/job/JobHistoryList';
import { RemoveSupplierSheet } from '../../components/supplier/RemoveSupplierSheet';
import { SupplierOverview } from '../../components/supplier/SupplierOverview';
import {
  ActionBar,
  Button,
  DetailHeader,
  EmptyState,
  IconButton,
  Notice,
  QueryFallback,
  Screen,
  ScrollScreen,
  type QueryState,
} from '../../components/ui';
import { useSupplier } from '../../hooks/supplier/useSuppliers';
import type { RootStackScreenProps } from '../../navigation/types';
import type { SupplierLink } from '../../types/api';
import { isNotFoundError } from '../../utils/errors';
import { getSupplierLinkName } from '../../utils/suppliers';

interface SupplierDetailProps {
  link: SupplierLink;
  query: QueryState<unknown>;
  onRemove: () => void;
}

function SupplierDetail({ link, query, onRemove }: SupplierDetailProps): ReactElement {
  const navigation = useNavigation();
  const { id: linkId, supplierId } = link;
  const overview = <SupplierOverview link={link} onRemove={onRemove} />;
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
        {overview}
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
        header={overview}
        emptyMessage="Jobs that this supplier holds or has finished appear here."
      />
    </Screen>
  );
}

export function SupplierDetailScreen({ navigation, route }: RootStackScreenProps<'SupplierDetail'>): ReactElement {
  const query = useSupplier(route.params.linkId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const link = query.data;
  const isRemoved = isNotFoundError(query.error);

  // The sheet stays mounted, because the removal's refetch may finish before the sheet has closed.
  return (
    <>
      {link && !isRemoved ? (
        <SupplierDetail link={link} query={query} onRemove={() => setIsSheetVisible(true)} />
      ) : (
        <ScrollScreen header={<DetailHeader title={link ? getSupplierLinkName(link) : 'Supplier'} />}>
          {isRemoved ? (
            <EmptyState
              icon="people"
              tone="neutral"
              title="No longer in your list"
              message="Past jobs with this supplier stay in the Jobs tab."
              action={{ label: 'Go back', onPress: () => navigation.goBack() }}
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScrollScreen>
      )}
      {link && <RemoveSupplierSheet link={link} visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
