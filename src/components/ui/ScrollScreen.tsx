import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Screen, type ScreenProps } from './Screen';
import { useContentStyle } from './screenContext';
import { useRefreshControl, type RefreshableQuery } from './useRefreshControl';

interface ScrollContentProps {
  /** The query that pull-to-refresh refetches. */
  refreshQuery?: RefreshableQuery;
  children: ReactNode;
}

/** Scrolling content with the page gutter and a uniform gap between children. */
export function ScrollContent({ refreshQuery, children }: ScrollContentProps): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={useContentStyle()}
      refreshControl={useRefreshControl(refreshQuery)}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

export function ScrollScreen({
  refreshQuery,
  children,
  ...screenProps
}: ScreenProps & ScrollContentProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <ScrollContent refreshQuery={refreshQuery}>{children}</ScrollContent>
    </Screen>
  );
}
