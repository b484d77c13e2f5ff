import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {LegalDocumentScreen} from '../profile/LegalDocumentScreen';
import {ResetPasswordScreen} from './ResetPasswordScreen';
import {SignInScreen} from './SignInScreen';
import {SignUpScreen} from './SignUpScreen';
import type {SignedOutParamList} from './types';
import {WelcomeScreen} from './WelcomeScreen';

const Stack = createNativeStackNavigator<SignedOutParamList>();

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
    </Stack.Navigator>
  );
}
