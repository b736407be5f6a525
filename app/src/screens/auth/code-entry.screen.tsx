import {authRoutes, formatPhone} from '@brakeline/contract';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Platform} from 'react-native';
import {Button, Card, Form} from '../../components';
import {useSession} from '../../hooks/use-session';
import {AuthHeading, AuthPage} from './components/auth-page';
import {ResendButton} from './components/resend-button';
import type {SentCode} from './use-code-request';

interface CodeEntryProps {
  sent: SentCode;
  onResend(): Promise<void>;
  onBack(): void;
}

function useAndroidBack(onBack: () => void) {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}

export function CodeEntryScreen({sent, onResend, onBack}: CodeEntryProps) {
  const {t} = useTranslation();
  const {signIn} = useSession();
  const {identifier, sentBy, resendAt} = sent;
  useAndroidBack(onBack);

  const mailedInsteadOfTexted = sentBy === 'email' && !identifier.includes('@');
  return (
    <AuthPage>
      <AuthHeading
        icon={sentBy === 'email' ? 'email-outline' : 'message-text-outline'}
        title={t('auth.code.title')}
        message={
          mailedInsteadOfTexted
            ? t('auth.code.sentToMail')
            : t('auth.code.sentTo', {to: formatPhone(identifier)})
        }
      />
      <Card>
        <Form
          keepValues
          schema={authRoutes.verifyCode.input}
          fixed={{identifier}}
          fields={[
            {
              name: 'code',
              kind: 'text',
              label: t('auth.code.label'),
              input: {autoFocus: true, inputMode: 'numeric', autoComplete: 'one-time-code'},
            },
          ]}
          errorFields={{code_wrong: 'code'}}
          submitLabel={t('auth.signIn')}
          onSubmit={entry => signIn(entry)}
        />
        <ResendButton from={resendAt} onResend={onResend} />
      </Card>
      <Button variant="plain" label={t('auth.code.change')} onPress={onBack} />
    </AuthPage>
  );
}
