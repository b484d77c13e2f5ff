import type {PreviewApp} from '../support/PreviewApp';
import type {Scene} from '../support/scene';

const user = {isPro: true, historyWeekCount: 4};

async function openConsent(app: PreviewApp): Promise<void> {
  await app.navigate('Tabs', {screen: 'Coach'});
  await app.page.getByText('Before you start').waitFor();
}

async function openChat(app: PreviewApp): Promise<void> {
  await openConsent(app);
  await app.pressButton('Agree and start');
  await app.page.getByLabel('Ask your coach').waitFor();
}

async function sendMessage(app: PreviewApp, text: string): Promise<void> {
  await app.page.getByLabel('Ask your coach').fill(text);
  await app.pressButton('Send');
}

async function openGenerator(app: PreviewApp): Promise<void> {
  await app.navigate('GenerateProgram');
  await app.page.getByText('5 of 5 programs left today').waitFor();
}

export const scenes: Scene[] = [
  {name: 'consent', user, prepare: openConsent},
  {name: 'review', user, prepare: openChat},
  {
    name: 'proposal',
    user,
    async prepare(app) {
      await openChat(app);
      await sendMessage(app, 'I only have dumbbells today. Can you swap the barbell work?');
      await app.page.getByRole('button', {name: 'Apply'}).waitFor();
    },
  },
  {
    name: 'choices',
    user,
    async prepare(app) {
      await openChat(app);
      await sendMessage(app, 'Move today to tomorrow');
      await app.pressButton('Apply');
      await app.page.getByRole('button', {name: 'Undo'}).waitFor();
      await app.pressButton('Form tips');
      await app.page.getByText('Which exercise?').waitFor();
    },
  },
  {
    name: 'failed-offline',
    user: {isPro: true},
    async prepare(app) {
      await openChat(app);
      await app.failRequests(/coachReply/);
      await app.pressButton('Motivate me');
      await app.page.getByText("Couldn't reach your coach").waitFor();
      await app.page.getByLabel('Ask your coach').fill('Squat tips?');
      await app.setOnline(false);
    },
  },
  {
    name: 'long-draft',
    user: {isPro: true},
    async prepare(app) {
      await openChat(app);
      await app.page.getByLabel('Ask your coach').fill('Tips for:\nSquat\nBench press');
    },
  },
  {name: 'generate-options', user, prepare: openGenerator},
  {
    name: 'generate-progress',
    user,
    async prepare(app) {
      await openGenerator(app);
      await app.holdRequests(/generateProgram/);
      await app.pressButton('Generate');
      await app.page.getByText('Building your program').waitFor();
    },
  },
  {
    name: 'generate-preview',
    user,
    async prepare(app) {
      await openGenerator(app);
      await app.pressButton('Generate');
      await app.page.getByRole('button', {name: 'Accept'}).waitFor();
    },
  },
];
