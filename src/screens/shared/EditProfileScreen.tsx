import type { ReactElement } from 'react';

import { ProfileFields } from '../../components/account/ProfileFields';
import {
  buildProfileInput,
  getProfileFormValues,
  profileSchema,
  type ProfileFormValues,
} from '../../components/account/profileForm';
import { ApiForm } from '../../components/form/ApiForm';
import { FormDiscardGuard } from '../../components/form/FormDiscardGuard';
import { SubmitBar } from '../../components/form/SubmitBar';
import { DetailHeader, FormScreen } from '../../components/ui';
import { useUpdateProfile } from '../../hooks/account/useUpdateProfile';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { useCloseScreen } from '../../hooks/useCloseScreen';

export function EditProfileScreen(): ReactElement {
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const closeScreen = useCloseScreen();

  async function saveProfile(values: ProfileFormValues): Promise<void> {
    await updateProfile.mutateAsync(buildProfileInput(values));
    closeScreen('Profile saved');
  }

  return (
    <ApiForm initialValues={getProfileFormValues(user)} validationSchema={profileSchema} onSubmit={saveProfile}>
      <FormScreen
        header={<DetailHeader title="Edit profile" subtitle={user.email} leftButton="close" />}
        footer={<SubmitBar label="Save changes" icon="checkmark" />}
      >
        <ProfileFields />
      </FormScreen>
      <FormDiscardGuard />
    </ApiForm>
  );
}
