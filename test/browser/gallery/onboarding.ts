import type {PreviewApp} from '../support/PreviewApp';
import type {Scene} from '../support/scene';

async function openGoalsStep(app: PreviewApp) {
  await app.page.getByLabel('Birth year').fill('1994');
  await app.pressButton('Continue');
  await app.page.getByRole('checkbox', {name: 'Get stronger'}).click();
  await app.page.getByRole('checkbox', {name: 'Move better'}).click();
}

export const scenes: Scene[] = [
  {name: 'welcome', prepare: ({page}) => page.getByText('One small task at a time').waitFor()},
  {name: 'welcome-targets', prepare: app => app.pressButton('Next')},
  {
    name: 'sign-up-invalid',
    async prepare(app) {
      await app.pressButton('Skip');
      await app.page.getByLabel('Email').fill('alex@');
      await app.pressButton('Create account');
      await app.page.getByText(/Enter an email address/).waitFor();
    },
  },
  {
    name: 'sign-in-refused',
    async prepare(app) {
      await app.pressButton('I already have an account');
      await app.page.getByLabel('Email').fill('nobody@example.com');
      await app.page.getByLabel('Password', {exact: true}).fill('wrong-password');
      await app.pressButton('Sign in');
      await app.page.getByText(/don't match/).waitFor();
    },
  },
  {
    name: 'setup-personal',
    user: {profile: null},
    async prepare(app) {
      await app.page.getByLabel('Name (optional)').fill('Alex');
      await app.page.getByLabel('Birth year').fill('1890');
      await app.pressButton('Continue');
    },
  },
  {name: 'setup-goals', user: {profile: null}, prepare: openGoalsStep},
  {
    name: 'setup-training',
    user: {profile: null},
    async prepare(app) {
      await openGoalsStep(app);
      await app.pressButton('Continue');
      await app.page.getByRole('checkbox', {name: 'Dumbbells'}).click();
    },
  },
];
