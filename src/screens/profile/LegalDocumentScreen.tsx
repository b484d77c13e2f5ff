import {useRoute, type RouteProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import type {RootStackParamList} from '../../navigation/types';

export function LegalDocumentScreen(): ReactElement {
  const {t} = useTranslation('legal');
  const {document} = useRoute<RouteProp<RootStackParamList, 'LegalDocument'>>().params;
  const {title, summary, sections} = t(document, {returnObjects: true});
  return (
    <Screen title={title}>
      <Card className="gap-5">
        <Text variant="rowTitle">{summary}</Text>
        {sections.map(({heading, paragraphs}) => (
          <View key={heading} className="gap-2">
            <Text variant="cardTitle" role="heading">
              {heading}
            </Text>
            {paragraphs.map(paragraph => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </Card>
    </Screen>
  );
}
