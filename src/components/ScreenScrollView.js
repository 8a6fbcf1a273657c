import { useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';

import { ScrollTargetContext } from '../context/ScrollTargetContext';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { layout } from '../styles/layout';
import { spacing } from '../styles/tokens';

/** A screen's scrolling content. It keeps its scroll target above the footer and the keyboard. */
export function ScreenScrollView({ onRefresh, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const targetRef = useRef(null);
  const viewportRef = useRef({ top: 0, height: Infinity });
  const refreshControl = useRefreshControl(onRefresh);

  const scrollToTarget = useCallback(() => {
    targetRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minScrollTop = y + height + spacing.sm - viewportRef.current.height;
      if (minScrollTop > viewportRef.current.top) {
        scrollViewRef.current?.scrollTo({ y: Math.min(minScrollTop, y) });
      }
    });
  }, []);

  const setScrollTarget = useCallback(
    (view) => {
      targetRef.current = view;
      scrollToTarget();
      return () => {
        if (targetRef.current === view) targetRef.current = null;
      };
    },
    [scrollToTarget],
  );

  function handleLayout({ nativeEvent }) {
    viewportRef.current.height = nativeEvent.layout.height;
    scrollToTarget();
  }

  function handleScroll({ nativeEvent }) {
    viewportRef.current.top = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      onLayout={handleLayout}
      onScroll={handleScroll}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={layout.scrollContent}
    >
      <ScrollTargetContext value={setScrollTarget}>{children}</ScrollTargetContext>
    </ScrollView>
  );
}
