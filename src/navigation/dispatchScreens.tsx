import { NewJobScreen } from '../screens/admin/NewJobScreen';
import { ReassignJobScreen } from '../screens/admin/ReassignJobScreen';
import { DocumentViewerScreen } from '../screens/shared/DocumentViewerScreen';
import { Stack, type FeatureScreens } from './stack';

export const dispatchScreens: FeatureScreens = {
  shared: <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />,
  admin: (
    <>
      <Stack.Screen name="NewJob" component={NewJobScreen} />
      <Stack.Screen name="ReassignJob" component={ReassignJobScreen} />
    </>
  ),
};
