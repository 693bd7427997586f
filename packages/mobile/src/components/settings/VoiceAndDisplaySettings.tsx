import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAppStore } from '@/hooks/useAppStore';
import { useSpeech } from '@/hooks/useSpeech';
import type { Settings } from '@/stores/settings.store';
import { spacing } from '@/theme/tokens';

import { ControlRow } from './ControlRow';
import { SpeechRateStepper } from './SpeechRateStepper';

const PREVIEW_TEXT = 'This is how a report sounds. Read the fault log before you cycle power.';

const APPEARANCE_LABELS: Record<Settings['appearance'], string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export function VoiceAndDisplaySettings(): ReactElement {
  const { appearance, speechRate, updateSettings } = useAppStore('settings', (state) => state);
  const { isSpeaking, speechError, toggleSpeech } = useSpeech(PREVIEW_TEXT, String(speechRate));

  return (
    <Section title="Voice and display" variant="overline">
      <ListCard>
        <View style={styles.group}>
          <ControlRow icon="volume-high-outline" title="Voice speed">
            <SpeechRateStepper />
          </ControlRow>
          <Button
            label={isSpeaking ? 'Stop preview' : 'Preview voice'}
            icon={isSpeaking ? 'stop' : 'play'}
            variant="secondary"
            size="md"
            onPress={toggleSpeech}
          />
          {speechError && <Notice tone="danger" message={speechError} />}
        </View>
        <View style={styles.group}>
          <ControlRow icon="moon-outline" title="Appearance" />
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_LABELS}
            value={appearance}
            onChange={(value) => updateSettings({ appearance: value })}
          />
        </View>
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs, paddingBottom: spacing.md },
});
