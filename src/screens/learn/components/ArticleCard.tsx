import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {GradientTile} from '../../../components/gradients';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {parseArticleBody, type ArticleBlock} from '../../../domain/articleText';
import type {Article} from '../../../models/article';
import {TOPIC_ICONS} from '../topicIcons';
import {ArticleLength} from './ArticleLength';

export function ArticleCard({article}: {article: Article}): ReactElement {
  const {t} = useTranslation('learn');
  return (
    <Card padding="compact" className="gap-3">
      <GradientTile className="aspect-[5/2] w-full rounded-row">
        <Icon icon={TOPIC_ICONS[article.topic]} size={60} color="surface" />
      </GradientTile>
      <View className="gap-3 px-2">
        <View className="gap-1">
          <Text variant="title" role="heading">
            {article.title}
          </Text>
          <ArticleLength article={article} />
        </View>
        {parseArticleBody(article.body).map((block, index) => (
          <BodyBlock key={index} {...block} />
        ))}
      </View>
      <Banner tone="neutral" message={t('disclaimer')} />
    </Card>
  );
}

function BodyBlock({kind, text}: ArticleBlock): ReactElement {
  switch (kind) {
    case 'heading':
      return (
        <Text variant="cardTitle" role="heading" className="-mb-1.5 mt-2">
          {text}
        </Text>
      );
    case 'listItem':
      return (
        <View className="flex-row gap-2.5">
          <Text aria-hidden color="accent" style={styles.paragraph}>
            •
          </Text>
          <Text className="flex-1" style={styles.paragraph}>
            {text}
          </Text>
        </View>
      );
    case 'paragraph':
      return <Text style={styles.paragraph}>{text}</Text>;
  }
}

const styles = StyleSheet.create({paragraph: {lineHeight: 25}});
