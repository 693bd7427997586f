import type { ReactElement } from 'react';

import { DISCLAIMER } from '@/domain/labels';

import { Footnote } from './Footnote';

export function Disclaimer(): ReactElement {
  return <Footnote icon="shield-checkmark-outline" text={DISCLAIMER} />;
}
