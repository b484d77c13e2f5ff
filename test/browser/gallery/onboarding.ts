import type {PreviewApp} from '../support/PreviewApp';
import type {Scene} from '../support/scene';

function pressButton({page}: PreviewApp, name: string) {
  return page.getByRole('button', {name, exact: true}).click();
}

async function openGoalsStep(app: PreviewApp) {
  await app.page.getByLabel('Birth year').fill('1994');
  await pressButton(app, 'Continue');
  await app.page.getByRole('checkbox', {name: 'Get stronger'}).click();
  await app.page.getByRole('checkbox', {name: 'Move better'}).click();
}

export const scenes: Scene[] = [
  {name: 'welcome', prepare: ({page}) => page.getByText('One small task at a time').waitFor()},
  {name: 'welcome-targets', prepare: app => pressButton(app, 'Next')},
  {
    name: 'sign-up-invalid',
    async prepare(app) {
      await pressButton(app, 'Skip');
      await app.page.getByLabel('Email').fill('alex@');
      await pressButton(app, 'Create account');
      await app.page.getByText(/Enter an email address/).waitFor();
    },
  },
  {
    name: 'sign-in-refused',
    async prepare(app) {
      await pressButton(app, 'I already have an account');
      await app.page.getByLabel('Email').fill('nobody@example.com');
      await app.page.getByLabel('Password', {exact: true}).fill('wrong-password');
      await pressButton(app, 'Sign in');
      await app.page.getByText(/don't match/).waitFor();
    },
  },
  {
    name: 'setup-personal',
    user: {profile: null},
    async prepare(app) {
      await app.page.getByLabel('Name (optional)').fill('Alex');
      await app.page.getByLabel('Birth year').fill('1890');
      await pressButton(app, 'Continue');
    },
  },
  {name: 'setup-goals', user: {profile: null}, prepare: openGoalsStep},
  {
    name: 'setup-training',
    user: {profile: null},
    async prepare(app) {
      await openGoalsStep(app);
      await pressButton(app, 'Continue');
      await app.page.getByRole('checkbox', {name: 'Dumbbells'}).click();
    },
  },
];
