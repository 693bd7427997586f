import type { ReactElement } from 'react';

import { CodeStep } from '@/components/account/CodeStep';
import { EmailStep } from '@/components/account/EmailStep';
import { useGoBack } from '@/hooks/useGoBack';
import { useSignIn } from '@/hooks/useSignIn';

export default function SignInScreen(): ReactElement {
  const form = useSignIn(useGoBack());
  if (!form.sentCode) return <EmailStep form={form} />;
  // Each sent code gets a focused field and a new countdown.
  return <CodeStep key={form.sentCode.resendAt} form={form} sentCode={form.sentCode} />;
}
