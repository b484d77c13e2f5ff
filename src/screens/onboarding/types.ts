import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {RootStackParamList} from '../../navigation/types';

export type SignedOutParamList = {
  Welcome: undefined;
  SignUp: {email: string} | undefined;
  SignIn: {email: string} | undefined;
  ResetPassword: {email: string};
  LegalDocument: RootStackParamList['LegalDocument'];
};

export type SignedOutScreenProps<Name extends keyof SignedOutParamList> = NativeStackScreenProps<
  SignedOutParamList,
  Name
>;
