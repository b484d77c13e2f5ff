import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {version} from '../../../package.json';
import {Card} from '../../components/Card';
import {BookOpen, FileText, ShieldCheck} from '../../components/icons';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {SettingsRow} from '../../components/SettingsRow';
import {Text} from '../../components/Text';
import type {RootScreenProps} from '../../navigation/types';

export function AboutScreen({navigation}: RootScreenProps<'About'>): ReactElement {
  const {t} = useTranslation(['profile', 'legal']);
  return (
    <Screen title={t('about.title')}>
      <Card>
        <View className="items-center gap-2 py-5">
          <Logo />
          <Text variant="bodySmall" className="text-center">
            {t('about.tagline')}
          </Text>
          <Text variant="secondary" selectable>
            {t('about.version', {version})}
          </Text>
        </View>
      </Card>
      <Card padding="list">
        <SettingsRow
          icon={ShieldCheck}
          label={t('legal:privacy.title')}
          onPress={() => navigation.navigate('LegalDocument', {document: 'privacy'})}
        />
        <SettingsRow
          icon={FileText}
          label={t('legal:terms.title')}
          onPress={() => navigation.navigate('LegalDocument', {document: 'terms'})}
        />
        <SettingsRow
          icon={BookOpen}
          label={t('about.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </Card>
    </Screen>
  );
}
