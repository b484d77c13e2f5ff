import {Apple, Dumbbell, Leaf, MoonStar, type IconComponent} from '../../components/icons';
import type {ArticleTopic} from '../../models/article';

export const TOPIC_ICONS: Record<ArticleTopic, IconComponent> = {
  training: Dumbbell,
  recovery: MoonStar,
  nutrition: Apple,
  wellness: Leaf,
};
