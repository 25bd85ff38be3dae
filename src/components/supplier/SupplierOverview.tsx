import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { SupplierLink } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { getSupplierLinkName } from '../../utils/suppliers';
import { CallButton } from '../job/CallButton';
import { Avatar, Button, Card, Divider, IconText, ListRow } from '../ui';
import { SupplierLinkTags } from './SupplierLinkTags';

interface SupplierOverviewProps {
  link: SupplierLink;
  onRemove: () => void;
}

export function SupplierOverview({ link, onRemove }: SupplierOverviewProps): ReactElement {
  const name = getSupplierLinkName(link);
  const isInvited = link.status === 'invited';
  return (
    <Card>
      <ListRow
        leading={<Avatar name={name} tone={isInvited ? 'neutral' : 'info'} />}
        title={name}
        subtitle={link.displayName ?? `Invited on ${formatDate(link.createdAt)}`}
        maxLineCount={0}
        trailing={<CallButton party={{ displayName: name, company: null, phone: link.contactPhone }} />}
      />
      <SupplierLinkTags link={link} />
      <Divider />
      <View style={styles.contacts}>
        {!isInvited && <IconText icon="mail" text={link.email} />}
        <IconText icon="call" text={link.contactPhone ?? 'No phone number yet'} />
      </View>
      <Divider />
      <Button
        variant="dangerText"
        size="small"
        icon="trash-outline"
        label="Remove supplier"
        onPress={onRemove}
        style={styles.removeButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  contacts: { gap: spacing.sm },
  removeButton: { marginVertical: -spacing.md },
});
