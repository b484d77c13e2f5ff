import {startTransition, useEffect, useRef, useState, type ReactElement} from 'react';
import {ScrollView, View, type LayoutChangeEvent} from 'react-native';
import type {PagerProps} from '../../src/lib/services';

/** A paging ScrollView, because react-native-pager-view has no browser build. */
export function ScrollPager({pageIndex, onPageChange, children}: PagerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [{width, height}, setPageSize] = useState({width: 0, height: 0});

  useEffect(() => {
    scrollViewRef.current?.scrollTo({x: pageIndex * width, animated: false});
  }, [pageIndex, width]);

  // A hidden screen measures 0 × 0, which would unmount the pages.
  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    if (layout.width > 0) {
      // The native pager mounts its pages with the screen's body, which is a transition too.
      startTransition(() => setPageSize(layout));
    }
  }

  function handleScroll(offsetX: number): void {
    const nearestIndex = Math.round(offsetX / width);
    const isAligned = Math.abs(offsetX - nearestIndex * width) < 1;
    if (isAligned && nearestIndex !== pageIndex) {
      onPageChange(nearestIndex);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      testID="pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      style={{flex: 1}}
      onLayout={handleLayout}
      onScroll={event => handleScroll(event.nativeEvent.contentOffset.x)}>
      {width > 0 &&
        children.map((page, index) => (
          <View key={page.key} aria-hidden={index !== pageIndex} style={{width, height}}>
            {page}
          </View>
        ))}
    </ScrollView>
  );
}
