import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useEntitlement} from '../../hooks/entitlement/useEntitlement';
import type {RootScreenProps} from '../../navigation/types';
import {PaywallView} from './components/PaywallView';

/** Returns to the locked screen as soon as the user has PRO, however it arrived. */
export function PaywallScreen({navigation}: RootScreenProps<'Paywall'>): ReactElement {
  const {isPro} = useEntitlement();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isPro && isFocused) {
      navigation.goBack();
    }
  }, [isPro, isFocused, navigation]);
  return <PaywallView placement="stack" />;
}
