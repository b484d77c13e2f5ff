import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {GradientTile} from '../../components/gradients';
import {Icon} from '../../components/Icon';
import {KeyRound, LogOut, Mail, Trash} from '../../components/icons';
import {Screen} from '../../components/Screen';
import {SettingsRow} from '../../components/SettingsRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useSession} from '../../hooks/useSession';
import {ChangePasswordForm} from './components/ChangePasswordForm';
import {DeleteAccountForm} from './components/DeleteAccountForm';
import {SignInAgainCard} from './components/SignInAgainCard';
import {SignOutDialog} from './components/SignOutDialog';
import {SyncStatusCard} from './components/SyncStatusCard';

type Overlay = 'changePassword' | 'signOut' | 'deleteAccount';

export function AccountScreen(): ReactElement {
  const {t} = useTranslation('account');
  const {user, isSignInExpired} = useSession();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  return (
    <Screen title={t('title')}>
      <Card className="flex-row items-center gap-3">
        <GradientTile className="h-12 w-12 rounded-full">
          <Icon icon={Mail} color="surface" />
        </GradientTile>
        <View className="flex-1">
          <Text variant="secondary">{t('signedInAs')}</Text>
          <Text variant="rowTitle" maxFontSizeMultiplier={1.4}>
            {user?.email}
          </Text>
        </View>
      </Card>
      {isSignInExpired ? <SignInAgainCard /> : <SyncStatusCard />}
      <Card padding="list">
        <SettingsRow
          icon={KeyRound}
          label={t('changePassword.title')}
          onPress={() => setOverlay('changePassword')}
        />
        <SettingsRow
          icon={LogOut}
          label={t('signOut.action')}
          onPress={() => setOverlay('signOut')}
        />
      </Card>
      <Card padding="list">
        <SettingsRow
          isDestructive
          icon={Trash}
          label={t('deleteAccount.title')}
          onPress={() => setOverlay('deleteAccount')}
        />
      </Card>
      <Sheet
        isOpen={overlay === 'changePassword'}
        title={t('changePassword.title')}
        onClose={closeOverlay}>
        <ChangePasswordForm onDone={closeOverlay} />
      </Sheet>
      <Sheet
        isOpen={overlay === 'deleteAccount'}
        title={t('deleteAccount.title')}
        onClose={closeOverlay}>
        <DeleteAccountForm />
      </Sheet>
      {overlay === 'signOut' && <SignOutDialog onCancel={closeOverlay} />}
    </Screen>
  );
}
