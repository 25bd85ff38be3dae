import { DocumentViewerScreen } from '../screens/shared/DocumentViewerScreen';
import { Stack, type FeatureScreens } from './stack';

export const dispatchScreens: FeatureScreens = {
  shared: <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />,
};
