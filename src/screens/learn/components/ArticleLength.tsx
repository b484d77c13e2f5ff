import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/Text';
import {estimateReadingMinutes} from '../../../domain/articleText';
import type {Article} from '../../../models/article';

export function ArticleLength({
  article,
  color,
}: {
  article: Article;
  color?: 'accent';
}): ReactElement {
  const {t} = useTranslation('learn');
  const readMinutes = estimateReadingMinutes(article.body);
  const listenMinutes = Math.max(1, Math.round(article.audioSeconds / 60));
  return (
    <Text variant="secondary" color={color}>
      {t('length', {readMinutes, listenMinutes})}
    </Text>
  );
}
