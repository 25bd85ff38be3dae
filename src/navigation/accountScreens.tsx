import { EditProfileScreen } from '../screens/shared/EditProfileScreen';
import { AdministratorsScreen } from '../screens/supplier/AdministratorsScreen';
import { Stack, type FeatureScreens } from './stack';

export const accountScreens: FeatureScreens = {
  shared: <Stack.Screen name="EditProfile" component={EditProfileScreen} />,
  supplier: <Stack.Screen name="Administrators" component={AdministratorsScreen} />,
};
