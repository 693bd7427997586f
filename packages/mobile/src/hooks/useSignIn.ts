import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { requestCode } from '@/api/endpoints/auth';
import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import { LIMITS } from '@/domain/limits';
import { CODE_LENGTH, isValidEmail, normalizeEmail, parseCodeInput } from '@/domain/signIn';

import { useAppContext } from './useAppContext';

const RESEND_DELAY_MS = 30_000;
const MUTATION_KEY = ['sign-in'];
const INVALID_EMAIL_MESSAGE = 'Enter your full email address, like name@company.com.';

const ERROR_MESSAGES = {
  validation_error: INVALID_EMAIL_MESSAGE,
  email_rejected: 'That address doesn’t accept email. Check it for a typo.',
  email_unavailable: 'We couldn’t send the email just now. Try again in a few minutes.',
  invalid_code: 'That code isn’t right. Check the email and try again.',
  code_expired: `That code has expired. Codes last ${LIMITS.SIGN_IN_CODE_MINUTES} minutes.`,
  code_locked: 'Too many wrong tries, so that code no longer works.',
};

export interface SentCode {
  email: string;
  /** Epoch milliseconds. */
  resendAt: number;
  isResent: boolean;
}

export interface SignInForm {
  email: string;
  code: string;
  /** Null during the email step. */
  sentCode: SentCode | null;
  errorMessage: string | undefined;
  /** The code has expired or is locked, so only a new one helps. */
  needsNewCode: boolean;
  isSending: boolean;
  isVerifying: boolean;
  changeEmail(text: string): void;
  /** Submits the code as soon as it is complete. */
  changeCode(text: string): void;
  sendCode(): void;
  submitCode(): void;
  returnToEmailStep(): void;
}

export function useSignIn(onSignedIn: () => void): SignInForm {
  const { apiClient, stores } = useAppContext();
  const queryClient = useQueryClient();
  const [email, setEmail] = useState(() => stores.account.getState().user?.email ?? '');
  const [code, setCode] = useState('');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [needsNewCode, setNeedsNewCode] = useState(false);

  function resetCode(nextSentCode: SentCode | null): void {
    setSentCode(nextSentCode);
    setCode('');
    setNeedsNewCode(false);
    setErrorMessage(undefined);
  }

  const codeRequest = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (address: string) => requestCode(apiClient, address),
    onSuccess: (_data, address) =>
      resetCode({ email: address, resendAt: Date.now() + RESEND_DELAY_MS, isResent: !!sentCode }),
    onError: (error) => setErrorMessage(getErrorMessage(error, ERROR_MESSAGES)),
  });

  const verification = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: stores.account.getState().signIn,
    onError: (error) => {
      const isUnusable = hasErrorCode(error, 'code_expired') || hasErrorCode(error, 'code_locked');
      // After a connection failure the code stays, so that one tap retries it.
      if (isUnusable || hasErrorCode(error, 'invalid_code')) setCode('');
      setNeedsNewCode(isUnusable);
      setErrorMessage(getErrorMessage(error, ERROR_MESSAGES));
    },
  });

  /** Unlike `isPending`, this is true before the next render, so it also stops a double tap. */
  const isBusy = (): boolean => queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0;

  function verifyCompleteCode(digits: string): void {
    if (!sentCode || digits.length < CODE_LENGTH || isBusy()) return;
    setErrorMessage(undefined);
    // A callback passed to `mutate` is skipped if the user has closed the screen meanwhile.
    verification.mutate({ email: sentCode.email, code: digits }, { onSuccess: onSignedIn });
  }

  return {
    email,
    code,
    sentCode,
    errorMessage,
    needsNewCode,
    isSending: codeRequest.isPending,
    isVerifying: verification.isPending,
    changeEmail: (text) => {
      setEmail(text);
      setErrorMessage(undefined);
    },
    changeCode: (text) => {
      const nextCode = parseCodeInput(text, code);
      if (nextCode === code || isBusy()) return;
      setCode(nextCode);
      setErrorMessage(undefined);
      verifyCompleteCode(nextCode);
    },
    sendCode: () => {
      if (isBusy()) return;
      const address = sentCode?.email ?? normalizeEmail(email);
      const isValid = isValidEmail(address);
      setErrorMessage(isValid ? undefined : INVALID_EMAIL_MESSAGE);
      if (isValid) codeRequest.mutate(address);
    },
    submitCode: () => verifyCompleteCode(code),
    returnToEmailStep: () => resetCode(null),
  };
}
