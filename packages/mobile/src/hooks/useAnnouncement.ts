import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    // Screens lower in the stack stay mounted, and would repeat an app-wide banner.
    if (message && navigation?.isFocused() !== false)
      AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
