import { Alert } from 'react-native';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface ConfirmDialog {
  /** Resolves to true when the user confirms, and to false on Cancel or dismissal. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

export function createDeviceConfirmDialog(): ConfirmDialog {
  return {
    requestConfirmation: ({ title, message, confirmLabel, isDestructive }) =>
      new Promise((resolve) => {
        Alert.alert(
          title,
          message,
          [
            { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
            {
              text: confirmLabel,
              style: isDestructive ? 'destructive' : 'default',
              onPress: () => resolve(true),
            },
          ],
          { cancelable: true, onDismiss: () => resolve(false) },
        );
      }),
  };
}
