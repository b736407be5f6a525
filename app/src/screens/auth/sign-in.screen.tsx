import {authRoutes, formatPhone, type CodeRequest} from '@brakeline/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Form, Logo, Notice, Text} from '../../components';
import {useSession} from '../../hooks/use-session';
import {CodeEntryScreen} from './code-entry.screen';
import {AuthPage} from './components/auth-page';
import {useCodeRequest} from './use-code-request';

export function SignInScreen() {
  const {t} = useTranslation();
  const {expired} = useSession();
  const {sent, send, sendUnlessJustSent} = useCodeRequest();
  const [enteringCode, setEnteringCode] = useState(false);

  async function start({identifier}: CodeRequest) {
    await sendUnlessJustSent(identifier);
    setEnteringCode(true);
  }

  if (sent && enteringCode) {
    return (
      <CodeEntryScreen
        sent={sent}
        onResend={() => send(sent.identifier)}
        onBack={() => setEnteringCode(false)}
      />
    );
  }
  return (
    <AuthPage>
      <View className="items-center">
        <Logo />
        <Text variant="display" role="heading" aria-level={1} className="mt-3">
          Brakeline
        </Text>
        <Text tone="muted" className="text-center">
          {t('auth.tagline')}
        </Text>
      </View>
      {expired && <Notice tone="warning" message={t('errors.signed_out')} />}
      <Card>
        <Form
          keepValues
          schema={authRoutes.requestCode.input}
          initial={{identifier: sent && formatPhone(sent.identifier)}}
          fields={[
            {
              name: 'identifier',
              kind: 'email',
              label: t('auth.identifier'),
              input: {autoComplete: 'username'},
            },
          ]}
          errorFields={{no_account: 'identifier'}}
          submitLabel={t('auth.sendCode')}
          onSubmit={start}
        />
      </Card>
      <Text variant="caption" className="text-center">
        {t('auth.accountsAreIssued')}
      </Text>
    </AuthPage>
  );
}
