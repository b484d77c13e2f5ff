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

test('mounts the body after the rest of the screen', () => {
  const log = [];

  render(
    <ScreenBodyScheduler>
      <ScreenBody>
        <MountLogger name="body" log={log} />
      </ScreenBody>
      <MountLogger name="footer" log={log} />
    </ScreenBodyScheduler>,
  );

  expect(log).toEqual(['footer', 'body']);
});

test('mounts a later body of the same screen at once', () => {
  const log = [];
  render(<ScreenBodyScheduler />);

  screen.rerender(
    <ScreenBodyScheduler>
      <ScreenBody>
        <MountLogger name="body" log={log} />
      </ScreenBody>
      <MountLogger name="footer" log={log} />
    </ScreenBodyScheduler>,
  );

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
