import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { SupplierLink } from '../../types/api';
import { getSupplierLinkName } from '../../utils/suppliers';
import { Avatar, Card, ListRow } from '../ui';
import { SupplierLinkTags } from './SupplierLinkTags';

interface SupplierLinkCardProps {
  link: SupplierLink;
}

export function SupplierLinkCard({ link }: SupplierLinkCardProps): ReactElement {
  const navigation = useNavigation();
  const name = getSupplierLinkName(link);
  return (
    <Card onPress={() => navigation.navigate('SupplierDetail', { linkId: link.id })}>
      <ListRow
        leading={<Avatar name={name} tone={link.status === 'invited' ? 'neutral' : 'info'} />}
        title={name}
        subtitle={link.displayName ?? 'Has not joined yet'}
        chevron
      />
      <SupplierLinkTags link={link} />
    </Card>
  );
}
