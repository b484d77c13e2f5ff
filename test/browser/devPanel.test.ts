import {setUpBrowser} from './support/setUpBrowser';

const openPreview = setUpBrowser();

async function pressPanelButton(page, name) {
  await page.getByRole('button', {name: 'Open the development panel'}).click();
  await page.getByRole('button', {name}).click();
}

test('signs in with a test login', async () => {
  const {page} = await openPreview({hasDevPanel: true});

  await pressPanelButton(page, 'Free, a year of history');

  expect(await page.getByRole('tab', {name: 'Today'}).getAttribute('aria-selected')).toBe('true');
});

test('fails Firebase requests while the offline switch is on', async () => {
  const {page} = await openPreview({hasDevPanel: true});

  await pressPanelButton(page, 'offline');
  await page.getByRole('button', {name: 'New user'}).click();

  expect(await page.getByText('network-request-failed').textContent()).toContain('FirebaseError');
});
