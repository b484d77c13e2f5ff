import {FlashList} from '@shopify/flash-list';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Chip, ChipRow} from '../../../components/Chip';
import {useTabBarClearance} from '../../../components/TabScreen';
import {useArticles} from '../../../hooks/learn/useArticles';
import {ARTICLE_TOPICS, type ArticleTopic} from '../../../models/article';
import {ArticleRow} from './ArticleRow';
import {ArticlesPlaceholder} from './ArticlesPlaceholder';

const FILTERS = ['all', ...ARTICLE_TOPICS] as const;

/** The topic filter and the articles. It fills its parent, and belongs inside `ProGate`. */
export function LearnList(): ReactElement {
  const {t} = useTranslation('learn');
  const {articles, status, retry} = useArticles();
  const [filter, setFilter] = useState<ArticleTopic | 'all'>('all');
  const paddingBottom = useTabBarClearance();
  const visibleArticles = articles.filter(article => filter === 'all' || article.topic === filter);
  return (
    <View className="-mt-1 flex-1 gap-1.5">
      <ChipRow>
        {FILTERS.map(option => (
          <Chip
            key={option}
            role="radio"
            background="surface"
            label={t(`topics.${option}`)}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
      <View className="flex-1 overflow-hidden rounded-t-card">
        {visibleArticles.length === 0 ? (
          <ScrollView contentContainerStyle={{paddingBottom}}>
            <ArticlesPlaceholder status={status} emptyReason="noArticles" onRetry={retry} />
          </ScrollView>
        ) : (
          // The key returns the list to its top when the filter changes.
          <FlashList
            key={filter}
            data={visibleArticles}
            keyExtractor={article => article.id}
            renderItem={({item}) => <ArticleRow article={item} />}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={{paddingBottom}}
          />
        )}
      </View>
    </View>
  );
}
