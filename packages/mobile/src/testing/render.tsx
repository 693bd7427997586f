import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { AppProviders } from '@/components/common/AppProviders';
import { AppContext } from '@/hooks/useAppContext';

import type { TestDevice } from './device';

/** The app's providers for `device`; also the `wrapper` of renderHook and renderRouter. */
export function createWrapper(
  device: TestDevice,
): (props: { children: ReactNode }) => ReactElement {
  return function DeviceWrapper({ children }) {
    return (
      <AppContext value={device}>
        <AppProviders>{children}</AppProviders>
      </AppContext>
    );
  };
}

export function renderOnDevice(element: ReactElement, device: TestDevice): RenderResult {
  return render(element, { wrapper: createWrapper(device) });
}
