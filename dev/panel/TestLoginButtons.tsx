import {createUserWithEmailAndPassword, signInWithEmailAndPassword, type Auth} from 'firebase/auth';
import {useState, type ReactElement} from 'react';
import {Text} from 'react-native';
import {createUniqueEmail, TEST_LOGINS, TEST_PASSWORD} from '../testLogins';
import {PanelButton, PanelSection} from './PanelControls';

interface TestLoginButtonsProps {
  auth: Auth;
  onSignedIn(): void;
}

export function TestLoginButtons({auth, onSignedIn}: TestLoginButtonsProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleSignIn(signIn: Promise<unknown>): void {
    signIn.then(onSignedIn, error => setErrorMessage(String(error)));
  }

  return (
    <PanelSection title={`Test logins (password ${TEST_PASSWORD})`}>
      <PanelButton
        label="New user"
        onPress={() =>
          handleSignIn(createUserWithEmailAndPassword(auth, createUniqueEmail(), TEST_PASSWORD))
        }
      />
      {TEST_LOGINS.map(({label, email}) => (
        <PanelButton
          key={email}
          label={label}
          onPress={() => handleSignIn(signInWithEmailAndPassword(auth, email, TEST_PASSWORD))}
        />
      ))}
      {errorMessage && (
        <Text role="alert" style={{color: '#FCA5A5'}}>
          {errorMessage}
        </Text>
      )}
    </PanelSection>
  );
}
