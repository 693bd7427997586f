import type { ReactElement } from 'react';

import { Footnote } from '@/components/common/Footnote';
import { Notice } from '@/components/common/Notice';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { LIMITS } from '@/domain/limits';
import { CODE_LENGTH } from '@/domain/signIn';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { useCountdown } from '@/hooks/useCountdown';
import type { SentCode, SignInForm } from '@/hooks/useSignIn';

import { CodeField } from './CodeField';
import { SignInLayout } from './SignInLayout';

interface CodeStepProps {
  form: SignInForm;
  sentCode: SentCode;
}

export function CodeStep({ form, sentCode }: CodeStepProps): ReactElement {
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const resendSeconds = useCountdown(sentCode.resendAt);
  const description = `We sent a ${sentCode.isResent ? 'new' : 'six-digit'} code to ${sentCode.email}.`;
  useAnnouncement(description);

  const footer = form.needsNewCode ? (
    <Button
      label="Send a new code"
      disabled={!isOnline}
      isLoading={form.isSending}
      onPress={form.sendCode}
    />
  ) : (
    <Button
      label="Sign in"
      disabled={!isOnline || form.code.length < CODE_LENGTH}
      isLoading={form.isVerifying}
      onPress={form.submitCode}
    />
  );

  return (
    <SignInLayout
      icon="mail-unread"
      title="Check your email"
      description={description}
      footer={footer}
    >
      {!form.needsNewCode && (
        <CodeField code={form.code} hasError={!!form.errorMessage} onChangeText={form.changeCode} />
      )}
      {form.errorMessage ? (
        <Notice tone="danger" message={form.errorMessage} />
      ) : (
        <Footnote
          icon="time-outline"
          text={`The code lasts ${LIMITS.SIGN_IN_CODE_MINUTES} minutes. If it doesn’t arrive, look in spam.`}
        />
      )}
      <Row justify="space-around" isWrapping>
        {!form.needsNewCode && (
          <Button
            label={resendSeconds > 0 ? `Resend in ${resendSeconds} s` : 'Resend code'}
            variant="ghost"
            size="md"
            disabled={!isOnline || resendSeconds > 0}
            isLoading={form.isSending}
            onPress={form.sendCode}
          />
        )}
        <Button label="Change email" variant="ghost" size="md" onPress={form.returnToEmailStep} />
      </Row>
    </SignInLayout>
  );
}
