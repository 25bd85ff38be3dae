import { useState, type ReactElement } from 'react';

import { RemovalSheet } from '../../components/form/RemovalSheet';
import {
  Avatar,
  Card,
  DetailHeader,
  Divider,
  EmptyState,
  IconButton,
  IconText,
  ListRow,
  PagedList,
  Screen,
} from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useAdministratorList, useRemoveAdministrator } from '../../hooks/account/useAdministrators';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import type { AdministratorLink } from '../../types/api';
import { getPartyName } from '../../utils/jobs';

export function AdministratorsScreen(): ReactElement {
  const { snackbar } = useServices();
  const user = useCurrentUser();
  const list = useAdministratorList();
  // The selection outlives `isConfirming`, so that the sheet keeps its text while it closes.
  const [selection, setSelection] = useState({ linkId: '', name: '' });
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useRemoveAdministrator(selection.linkId);

  function confirmRemoval(link: AdministratorLink): void {
    setSelection({ linkId: link.id, name: getPartyName(link) });
    setIsConfirming(true);
  }

  function renderAdministrator(link: AdministratorLink): ReactElement {
    const name = getPartyName(link);
    return (
      <Card>
        <ListRow
          leading={<Avatar name={name} tone="active" />}
          title={name}
          subtitle={link.company && link.displayName}
          trailing={
            <IconButton
              icon="trash-outline"
              color="danger"
              label={`Remove ${name}`}
              onPress={() => confirmRemoval(link)}
            />
          }
        />
        <Divider />
        <IconText icon="mail" text={link.email} />
      </Card>
    );
  }

  return (
    <Screen header={<DetailHeader title="Administrators" subtitle="Who can send you jobs" />}>
      <PagedList
        {...list}
        getKey={(link) => link.id}
        renderItem={renderAdministrator}
        empty={
          <EmptyState
            icon="people"
            title="No administrators yet"
            message={`Ask an administrator to add you as a supplier with the address ${user.email}.`}
          />
        }
      />
      <RemovalSheet
        visible={isConfirming}
        title={`Remove ${selection.name}?`}
        message="They will no longer be able to send you jobs. Your past jobs stay readable."
        confirmLabel="Yes, remove"
        removal={removal}
        onClose={() => setIsConfirming(false)}
        onRemoved={() => snackbar.show('Administrator removed')}
      />
    </Screen>
  );
}
