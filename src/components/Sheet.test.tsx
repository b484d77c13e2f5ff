import {fireEvent, render, screen} from '@testing-library/react-native';
import type {ReactNode} from 'react';
import {TestDevice} from '../../test/support/TestDevice';
import {AppProviders} from '../contexts/AppProviders';
import {Sheet, useSheetDiscardGuard} from './Sheet';
import {SheetHost} from './SheetHost';
import {Text} from './Text';

function renderInHost(children: ReactNode) {
  render(
    <AppProviders services={new TestDevice()}>
      <SheetHost>{children}</SheetHost>
    </AppProviders>,
  );
}

function UnsavedForm() {
  useSheetDiscardGuard(true);
  return null;
}

test('closes with its Close button', async () => {
  const onClose = jest.fn();
  renderInHost(
    <Sheet isOpen title="Title" onClose={onClose}>
      <Text>Content</Text>
    </Sheet>,
  );

  fireEvent.press(await screen.findByRole('button', {name: 'Close'}));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('asks before it closes with unsaved changes', async () => {
  const onClose = jest.fn();
  renderInHost(
    <Sheet isOpen title="Title" onClose={onClose}>
      <UnsavedForm />
    </Sheet>,
  );

  fireEvent.press(await screen.findByRole('button', {name: 'Close'}));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('exposes only the top sheet to screen readers', async () => {
  renderInHost(
    <>
      <Text>Screen</Text>
      <Sheet isOpen title="Lower" onClose={jest.fn()}>
        <Sheet isOpen title="Upper" onClose={jest.fn()}>
          <Text>Content</Text>
        </Sheet>
      </Sheet>
    </>,
  );

  await screen.findByText('Upper');

  expect(screen.queryAllByText(/Screen|Lower/)).toEqual([]);
});
