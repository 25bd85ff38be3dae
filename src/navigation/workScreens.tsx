import { DocumentViewerScreen } from '../screens/shared/DocumentViewerScreen';
import { UpdatesScreen } from '../screens/shared/UpdatesScreen';
import { WorkReportScreen } from '../screens/shared/WorkReportScreen';
import { ReportLineFormScreen } from '../screens/supplier/ReportLineFormScreen';
import { UpdateComposerScreen } from '../screens/supplier/UpdateComposerScreen';
import { Stack, type FeatureScreens } from './stack';

export const workScreens: FeatureScreens = {
  shared: (
    <>
      <Stack.Screen name="Updates" component={UpdatesScreen} />
      <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
      <Stack.Screen name="WorkReport" component={WorkReportScreen} />
    </>
  ),
  supplier: (
    <>
      <Stack.Screen name="UpdateComposer" component={UpdateComposerScreen} />
      <Stack.Screen name="ReportLineForm" component={ReportLineFormScreen} />
    </>
  ),
};
