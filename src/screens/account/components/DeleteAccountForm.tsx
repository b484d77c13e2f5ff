import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Text} from '../../../components/Text';
import {useManageSubscription} from '../../../hooks/entitlement/useManageSubscription';
import {useAuthActions} from '../../../hooks/useAuthActions';
import {usePasswordForm} from '../usePasswordForm';
import {PasswordFormFields} from './PasswordFormFields';

export function DeleteAccountForm(): ReactElement {
  const {t} = useTranslation('account');
  const {deleteAccount} = useAuthActions();
  const manageSubscription = useManageSubscription();
  const passwordForm = usePasswordForm({
    onSubmit: ({currentPassword}) => deleteAccount(currentPassword),
  });
  return (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {t('deleteAccount.message')}
      </Text>
      <Banner
        tone="warning"
        message={t('deleteAccount.subscription')}
        action={{label: t('deleteAccount.manageSubscription'), onPress: manageSubscription}}
      />
      <PasswordFormFields
        isDestructive
        passwordForm={passwordForm}
        label={t('deleteAccount.password')}
        submitLabel={t('deleteAccount.submit')}
      />
    </>
  );
}
