import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileFields } from '../../components/account/ProfileFields';
import { buildProfileInput, getProfileFormValues, profileSchema } from '../../components/account/profileForm';
import { RoleField } from '../../components/account/RoleField';
import { ApiForm } from '../../components/form/ApiForm';
import { SubmitBar } from '../../components/form/SubmitBar';
import { AppText, Button, FormScreen, TabHeader } from '../../components/ui';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { useSignOut } from '../../hooks/session/useSignOut';
import { spacing } from '../../theme';

export function OnboardingScreen(): ReactElement {
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();

  return (
    <ApiForm
      initialValues={getProfileFormValues(user)}
      validationSchema={profileSchema}
      onSubmit={(values) => updateProfile.mutateAsync(buildProfileInput(values))}
    >
      <FormScreen
        header={<TabHeader overline="Welcome to Portone" title="Set up your account" />}
        footer={<SubmitBar label="Continue" />}
      >
        <View style={styles.introduction}>
          <AppText role="heading" variant="title">
            How will you use Portone?
          </AppText>
          <AppText variant="callout" color="secondary">
            You can’t change this later.
          </AppText>
        </View>
        <RoleField />
        <ProfileFields />
        <View style={styles.account}>
          <AppText variant="secondary" align="center">
            Signed in as {user.email}
          </AppText>
          <Button variant="text" size="small" label="Use another account" onPress={signOut} />
        </View>
      </FormScreen>
    </ApiForm>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingTop: spacing.sm },
  account: { marginTop: 'auto', paddingTop: spacing.sm },
});
