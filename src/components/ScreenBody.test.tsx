import {render, screen} from '@testing-library/react-native';
import {useLayoutEffect} from 'react';
import {Text} from 'react-native';
import {ScreenBody, ScreenBodyScheduler} from './ScreenBody';

function MountLogger({name, log}) {
  useLayoutEffect(() => {
    log.push(name);
  }, [name, log]);
  return null;
}

function createScreenElement(log) {
  return (
    <ScreenBodyScheduler>
      <ScreenBody>
        <MountLogger name="body" log={log} />
      </ScreenBody>
      <MountLogger name="footer" log={log} />
    </ScreenBodyScheduler>
  );
}

test('mounts the body after the rest of the screen', () => {
  const log = [];

  render(createScreenElement(log));

  expect(log).toEqual(['footer', 'body']);
});

test('mounts a later body of the same screen at once', () => {
  const log = [];
  render(<ScreenBodyScheduler />);

  screen.rerender(createScreenElement(log));

  expect(log).toEqual(['body', 'footer']);
});

test('shows a body that has no scheduler', () => {
  render(
    <ScreenBody>
      <Text>Sign in</Text>
    </ScreenBody>,
  );

  expect(screen.getByText('Sign in')).toBeOnTheScreen();
});
