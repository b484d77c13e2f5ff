import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import PagerView from 'react-native-pager-view';
import {NativePager} from './NativePager';

function renderPager(initialPageIndex) {
  const onPageChange = jest.fn();
  const createPager = pageIndex => (
    <NativePager pageIndex={pageIndex} onPageChange={onPageChange}>
      <Text key="first">First</Text>
      <Text key="second">Second</Text>
    </NativePager>
  );
  render(createPager(initialPageIndex));
  const pagerView = screen.UNSAFE_getByType(PagerView);
  return {
    onPageChange,
    pagerView,
    setPage: jest.spyOn(pagerView.instance, 'setPage').mockImplementation(),
    setPageIndex: pageIndex => screen.rerender(createPager(pageIndex)),
    emitPageSelected: position =>
      act(() => pagerView.props.onPageSelected({nativeEvent: {position}})),
  };
}

test('opens on pageIndex', () => {
  expect(renderPager(1).pagerView.props.initialPage).toBe(1);
});

test('reports a swipe to another page', () => {
  const {emitPageSelected, onPageChange} = renderPager(0);

  emitPageSelected(1);

  expect(onPageChange.mock.calls).toEqual([[1]]);
});

test('scrolls when pageIndex changes', () => {
  const {setPageIndex, setPage} = renderPager(0);

  setPageIndex(1);

  expect(setPage.mock.calls).toEqual([[1]]);
});

test('does not report the selection that its own scroll causes', () => {
  const {setPageIndex, emitPageSelected, onPageChange} = renderPager(0);

  setPageIndex(1);
  emitPageSelected(1);

  expect(onPageChange).not.toHaveBeenCalled();
});

test('does not scroll when pageIndex follows a swipe', () => {
  const {emitPageSelected, setPageIndex, setPage} = renderPager(0);

  emitPageSelected(1);
  setPageIndex(1);

  expect(setPage).not.toHaveBeenCalled();
});
