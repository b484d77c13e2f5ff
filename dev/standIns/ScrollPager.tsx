import {useEffect, useRef, useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import type {PagerProps} from '../../src/lib/services';

/** A paging ScrollView, because react-native-pager-view has no browser build. */
export function ScrollPager({pageIndex, onPageChange, children}: PagerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [{width, height}, setPageSize] = useState({width: 0, height: 0});

  useEffect(() => {
    scrollViewRef.current?.scrollTo({x: pageIndex * width, animated: false});
  }, [pageIndex, width]);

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
      onLayout={event => setPageSize(event.nativeEvent.layout)}
      onScroll={event => handleScroll(event.nativeEvent.contentOffset.x)}>
      {children.map((page, index) => (
        <View key={page.key} aria-hidden={index !== pageIndex} style={{width, height}}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}
