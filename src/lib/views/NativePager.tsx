import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import PagerView from 'react-native-pager-view';
import type {PagerProps} from '../services';

export function NativePager({pageIndex, onPageChange, children}: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const initialPageIndex = useRef(pageIndex).current;
  const selectedPageIndexRef = useRef(pageIndex);

  useEffect(() => {
    if (pageIndex !== selectedPageIndexRef.current) {
      selectedPageIndexRef.current = pageIndex;
      pagerRef.current?.setPage(pageIndex);
    }
  }, [pageIndex]);

  function handlePageSelected(position: number): void {
    if (position !== selectedPageIndexRef.current) {
      selectedPageIndexRef.current = position;
      onPageChange(position);
    }
  }

  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      initialPage={initialPageIndex}
      onPageSelected={event => handlePageSelected(event.nativeEvent.position)}>
      {children.map(page => (
        // Android would flatten a layout-only view, and the pager would lose the page.
        <View key={page.key} collapsable={false} style={styles.page}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: {flex: 1},
  page: {width: '100%', height: '100%'},
});
