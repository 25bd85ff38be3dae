import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Screen, type ScreenProps } from './Screen';
import { useContentStyle } from './screenContext';
import { useRefreshControl, type RefreshableQuery } from './useRefreshControl';

interface ScrollContentProps {
  /** The query that pull-to-refresh refetches. */
  refreshQuery?: RefreshableQuery;
  /** The content scrolls to its top whenever this value changes. */
  scrollResetKey?: string;
  children: ReactNode;
}

/** Scrolling content with the page gutter and a uniform gap between children. */
export function ScrollContent({ refreshQuery, scrollResetKey, children }: ScrollContentProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);
  return (
    <ScrollView
      ref={scrollView}
      tabIndex={0}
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
  scrollResetKey,
  children,
  ...screenProps
}: ScreenProps & ScrollContentProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <ScrollContent refreshQuery={refreshQuery} scrollResetKey={scrollResetKey}>
        {children}
      </ScrollContent>
    </Screen>
  );
}
