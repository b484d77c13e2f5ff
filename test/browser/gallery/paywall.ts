import type {BillingOutcome} from '../../../dev/standIns/fakeBilling';
import type {PreviewApp} from '../support/PreviewApp';
import type {Scene} from '../support/scene';

async function openPaywall(app: PreviewApp): Promise<void> {
  await app.navigate('Paywall');
  await app.page.getByRole('radio', {name: 'Monthly'}).waitFor();
}

async function purchasePlan(app: PreviewApp, outcome: BillingOutcome): Promise<void> {
  await app.page.evaluate(value => window.tickset.services.billing.setOutcome(value), outcome);
  await openPaywall(app);
  await app.page.getByRole('button', {name: /^Purchase/}).click();
}

export const scenes: Scene[] = [
  {name: 'plans', user: {}, prepare: openPaywall},
  {
    name: 'coach-tab',
    user: {},
    async prepare(app) {
      await app.navigate('Tabs', {screen: 'Coach'});
      await app.page.getByRole('radio', {name: 'Monthly'}).waitFor();
    },
  },
  {
    name: 'failed',
    user: {},
    async prepare(app) {
      await purchasePlan(app, 'fail');
      await app.page.getByText("didn't go through").waitFor();
    },
  },
  {
    name: 'pending',
    user: {},
    async prepare(app) {
      await purchasePlan(app, 'pending');
      await app.page.getByText('waiting for approval').waitFor();
    },
  },
  {
    name: 'offline',
    user: {},
    async prepare(app) {
      await app.setOnline(false);
      await app.navigate('Paywall');
      await app.page.getByText('Connect to the internet').waitFor();
    },
  },
  {
    name: 'subscription-free',
    user: {},
    async prepare(app) {
      await app.navigate('Subscription');
      await app.page.getByText('Free plan').waitFor();
    },
  },
  {
    name: 'subscription-active',
    user: {},
    async prepare(app) {
      await app.navigate('Subscription');
      await purchasePlan(app, 'succeed');
      await app.page.getByText('Renews on').waitFor();
    },
  },
];
