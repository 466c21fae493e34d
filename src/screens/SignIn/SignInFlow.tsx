import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { CodeEntryScreen } from './CodeEntryScreen';
import { EmailEntryScreen } from './EmailEntryScreen';
import type { SentCode } from './sendCode';

export function SignInFlow() {
  const [sentCode, setSentCode] = useState<SentCode>();
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsEnteringCode(false);
      return isEnteringCode;
    });
    return () => subscription.remove();
  }, [isEnteringCode]);

  function handleCodeSent(code: SentCode) {
    setSentCode(code);
    setIsEnteringCode(true);
  }

  if (sentCode && isEnteringCode) {
    return (
      <CodeEntryScreen
        sentCode={sentCode}
        onCodeSent={handleCodeSent}
        onChangeEmail={() => setIsEnteringCode(false)}
      />
    );
  }
  return <EmailEntryScreen initialEmail={sentCode?.email ?? ''} onCodeSent={handleCodeSent} />;
}
