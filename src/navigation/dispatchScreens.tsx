import { NewJobScreen } from '../screens/admin/NewJobScreen';
import { ReassignJobScreen } from '../screens/admin/ReassignJobScreen';
import { Stack, type FeatureScreens } from './stack';

export const dispatchScreens: FeatureScreens = {
  admin: (
    <>
      <Stack.Screen name="NewJob" component={NewJobScreen} />
      <Stack.Screen name="ReassignJob" component={ReassignJobScreen} />
    </>
  ),
};
