import {fireEvent, screen} from '@testing-library/react-native';
import {renderSignedInApp} from '../support/renderApp';

test('shows a free user the paywall with all three plans on the Coach tab', async () => {
  await renderSignedInApp();

  fireEvent.press(screen.getByRole('tab', {name: 'Coach'}));

  expect(await screen.findByRole('radio', {name: 'Monthly'})).toHaveTextContent(/\$9\.99/);
  expect(screen.getByRole('radio', {name: 'Quarterly'})).toHaveTextContent(/\$23\.99/);
  expect(screen.getByRole('radio', {name: 'Annual'})).toHaveTextContent(/\$59\.99/);
  expect(screen.queryByRole('tab', {name: 'Chat'})).toBeNull();
});
