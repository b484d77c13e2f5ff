import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProGate} from '../../components/ProGate';
import {Screen} from '../../components/Screen';
import {useArticles} from '../../hooks/learn/useArticles';
import type {RootScreenProps} from '../../navigation/types';
import {PaywallView} from '../paywall/components/PaywallView';
import {ArticleCard} from './components/ArticleCard';
import {ArticlesPlaceholder} from './components/ArticlesPlaceholder';
import {AudioControls} from './components/AudioControls';

export function ArticleScreen({route}: RootScreenProps<'Article'>): ReactElement {
  const {articleId} = route.params;
  return (
    <ProGate fallback={<PaywallView placement="stack" />}>
      <UnlockedArticle key={articleId} articleId={articleId} />
    </ProGate>
  );
}

function UnlockedArticle({articleId}: {articleId: string}): ReactElement {
  const {t} = useTranslation('learn');
  const {articles, status, retry} = useArticles();
  const article = articles.find(candidate => candidate.id === articleId);
  if (!article) {
    return (
      <Screen title={t('title')}>
        <ArticlesPlaceholder status={status} emptyReason="removed" onRetry={retry} />
      </Screen>
    );
  }
  return (
    <Screen title={t(`topics.${article.topic}`)} footer={<AudioControls article={article} />}>
      <ArticleCard article={article} />
    </Screen>
  );
}
