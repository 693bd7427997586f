import type { ReactElement } from 'react';

import { WelcomeScreen } from '@/components/welcome/WelcomeScreen';
import { useGoBack } from '@/hooks/useGoBack';

export default function WelcomeRoute(): ReactElement {
  return <WelcomeScreen onAnswer={useGoBack()} />;
}
