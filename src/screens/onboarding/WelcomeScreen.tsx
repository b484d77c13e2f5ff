import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {Logo} from '../../components/Logo';
import {ScreenFrame} from '../../components/ScreenFrame';
import {useServices} from '../../contexts/ServicesContext';
import {PageDots} from './components/PageDots';
import {WELCOME_PAGE_NAMES, WelcomePage} from './components/WelcomePage';
import type {SignedOutScreenProps} from './types';

export function WelcomeScreen({navigation}: SignedOutScreenProps<'Welcome'>): ReactElement {
  const {t} = useTranslation(['onboarding', 'common']);
  const {Pager} = useServices();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === WELCOME_PAGE_NAMES.length - 1;
  const openSignUp = (): void => navigation.navigate('SignUp');

  return (
    <ScreenFrame background="gradient">
      <Button
        label={t('common:actions.skip')}
        variant="plain"
        size="medium"
        className="mr-2.5 self-end"
        onPress={openSignUp}
      />
      <View className="-mt-1" pointerEvents="none">
        <Logo />
      </View>
      <Pager pageIndex={pageIndex} onPageChange={setPageIndex}>
        {WELCOME_PAGE_NAMES.map((name, index) => (
          <WelcomePage key={name} name={name} isActive={index === pageIndex} />
        ))}
      </Pager>
      <View className="px-6" style={{paddingBottom: Math.max(insets.bottom, 8)}}>
        <PageDots pageIndex={pageIndex} pageCount={WELCOME_PAGE_NAMES.length} />
        <Button
          label={t(isLastPage ? 'welcome.start' : 'welcome.next')}
          onPress={isLastPage ? openSignUp : () => setPageIndex(pageIndex + 1)}
        />
        <Button
          label={t('welcome.signIn')}
          variant="plain"
          size="medium"
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    </ScreenFrame>
  );
}
