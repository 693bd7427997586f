import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenLink } from '@/hooks/useOpenLink';

export function LegalLinks(): ReactElement {
  const { openLink, hasFailed } = useOpenLink();
  const links = [
    { label: 'Terms', url: process.env.EXPO_PUBLIC_TERMS_URL },
    { label: 'Privacy', url: process.env.EXPO_PUBLIC_PRIVACY_URL },
  ];

  return (
    <View>
      <Row justify="center" gap="lg" isWrapping>
        {links.map(({ label, url }) =>
          url ? (
            <Touchable
              key={label}
              role="link"
              onPress={() => openLink(() => Linking.openURL(url))}
              style={styles.link}
            >
              <Text variant="caption" color="textSecondary" style={styles.label}>
                {label}
              </Text>
            </Touchable>
          ) : null,
        )}
      </Row>
      {hasFailed && (
        <Notice
          tone="danger"
          message="The page didn’t open. Check that this phone has a browser."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
