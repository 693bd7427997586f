import type { ReactElement } from 'react';

import { Footnote } from '@/components/common/Footnote';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { useAppStore } from '@/hooks/useAppStore';
import type { SignInForm } from '@/hooks/useSignIn';
import { selectIsSignInExpired } from '@/stores/account.store';

import { SignInLayout } from './SignInLayout';

export function EmailStep({ form }: { form: SignInForm }): ReactElement {
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const isExpired = useAppStore('account', selectIsSignInExpired);

  return (
    <SignInLayout
      icon="cloud-done"
      title={isExpired ? 'Sign in again' : 'Sign in'}
      description={
        isExpired
          ? 'Your sign-in has expired. Your logbook is safe on this phone and syncs once you’re back in.'
          : 'Back up your logbook and take it, with Pro, to any phone you carry.'
      }
      footer={
        <Button
          label="Email me a code"
          trailingIcon="arrow-forward"
          disabled={!isOnline || form.email.trim() === ''}
          isLoading={form.isSending}
          onPress={form.sendCode}
        />
      }
    >
      <TextField
        label="Email address"
        placeholder="name@company.com"
        leading={<Icon name="mail-outline" color="textMuted" />}
        value={form.email}
        error={form.errorMessage}
        onChangeText={form.changeEmail}
        onSubmitEditing={form.sendCode}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
      />
      <Column>
        <Footnote icon="key-outline" text="No password. We email you a six-digit code." />
        {!isExpired && (
          <Footnote
            icon="person-add-outline"
            text="New here? The same code creates your account."
          />
        )}
      </Column>
    </SignInLayout>
  );
}
