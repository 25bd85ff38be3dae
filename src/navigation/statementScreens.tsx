import { StatementScreen } from '../screens/shared/StatementScreen';
import { StatementFormScreen } from '../screens/supplier/StatementFormScreen';
import { Stack, type FeatureScreens } from './stack';

export const statementScreens: FeatureScreens = {
  shared: <Stack.Screen name="Statement" component={StatementScreen} />,
  supplier: <Stack.Screen name="StatementForm" component={StatementFormScreen} />,
};
