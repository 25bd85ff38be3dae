import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvailabilityRow } from '../../components/account/AvailabilityRow';
import { NotificationRow } from '../../components/account/NotificationRow';
import { SignOutButton } from '../../components/account/SignOutButton';
import {
  Avatar,
  Button,
  Card,
  Divider,
  IconText,
  ListRow,
  RowGroup,
  ScrollScreen,
  TabHeader,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { spacing } from '../../theme';
import { getWorkTypeIcon } from '../../utils/workTypes';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isSupplier = user.role === 'supplier';

  return (
    <ScrollScreen header={<TabHeader overline={isSupplier ? 'Supplier' : 'Administrator'} title="Profile" />}>
      <Card>
        <ListRow
          leading={<Avatar name={user.displayName} size="large" />}
          title={user.displayName}
          subtitle={user.company}
          maxLineCount={0}
        />
        <Divider />
        <View style={styles.details}>
          {user.trade && <IconText icon={getWorkTypeIcon(user.trade)} text={user.trade} />}
          <IconText icon="mail" text={user.email} />
          <IconText icon="call" text={user.phone ?? 'No phone number yet'} />
        </View>
        <Button
          variant="outline"
          size="small"
          icon="create-outline"
          label="Edit profile"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      <RowGroup>
        <NotificationRow />
        {isSupplier && <AvailabilityRow />}
        {isSupplier && (
          <ListRow
            icon="people"
            title="Administrators"
            subtitle="Who can send you jobs"
            onPress={() => navigation.navigate('Administrators')}
          />
        )}
      </RowGroup>
      <SignOutButton />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
});
