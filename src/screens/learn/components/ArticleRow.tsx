import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {GradientTile} from '../../../components/gradients';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useIsTextLarge} from '../../../components/useIsTextLarge';
import type {Article} from '../../../models/article';
import {TOPIC_ICONS} from '../topicIcons';
import {ArticleLength} from './ArticleLength';

export function ArticleRow({article}: {article: Article}): ReactElement {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Article', {articleId: article.id})}
      className="mb-2.5 flex-row items-center gap-3 rounded-card bg-surface p-3 active:opacity-70">
      {!isTextLarge && (
        <GradientTile className="h-16 w-16 rounded-row">
          <Icon icon={TOPIC_ICONS[article.topic]} size={28} color="surface" />
        </GradientTile>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">{article.title}</Text>
        <Text variant="secondary">{article.summary}</Text>
        <ArticleLength article={article} color="accent" />
      </View>
    </Pressable>
  );
}
