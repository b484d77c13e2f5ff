import type {PreviewApp} from '../support/PreviewApp';
import type {Scene} from '../support/scene';

const user = {isPro: true};

async function openArticle(app: PreviewApp): Promise<void> {
  await app.navigate('Article', {articleId: 'rest_days'});
  await app.page.getByText('Computer voice').waitFor();
}

async function playArticle(app: PreviewApp): Promise<void> {
  await openArticle(app);
  await app.page.getByRole('button', {name: 'Forward 15 seconds'}).click();
  await app.page.getByRole('button', {name: 'Play'}).click();
  await app.page.getByText(/^0:(1[6-9]|[2-5]\d)$/).waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'list',
    user,
    async prepare(app) {
      await app.navigate('Learn');
      await app.page.getByText('How to keep getting stronger').waitFor();
    },
  },
  {
    name: 'error',
    user,
    async prepare(app) {
      await app.failRequests(/"collectionId":"articles"/);
      await app.navigate('Learn');
      await app.page.getByText("Couldn't load the articles").waitFor();
    },
  },
  {name: 'article', user, prepare: playArticle},
  {
    name: 'article-offline',
    user,
    async prepare(app) {
      await openArticle(app);
      await app.setOnline(false);
    },
    afterResize: app =>
      app.page.getByText('Take a lighter week', {exact: true}).scrollIntoViewIfNeeded(),
  },
  {
    name: 'mini-player',
    user,
    async prepare(app) {
      await playArticle(app);
      await app.navigate('Tabs', {screen: 'Coach'});
      await app.page.getByRole('tab', {name: 'Learn'}).click();
      await app.page.getByText('How to keep getting stronger').waitFor();
    },
  },
];
