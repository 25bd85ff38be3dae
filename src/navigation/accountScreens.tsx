import { EditProfileScreen } from '../screens/shared/EditProfileScreen';
import { Stack, type FeatureScreens } from './stack';

export const accountScreens: FeatureScreens = {
  shared: <Stack.Screen name="EditProfile" component={EditProfileScreen} />,
};
