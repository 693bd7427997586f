import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Section } from '@/components/common/Section';
import { SessionCard } from '@/components/logbook/SessionCard';
import { compareByNewest } from '@/domain/session';
import { getSessionHref } from '@/hooks/routes';
import { useAppStore } from '@/hooks/useAppStore';

/** A signed-out user's sessions, until Save to logbook moves them to the Logbook. */
export function UnsavedSessions(): ReactElement | null {
  const router = useRouter();
  const sessions = useAppStore(
    'logbook',
    useShallow((state) =>
      state.ownerId === null
        ? [...state.sessions.values()]
            .filter(({ isInLogbook }) => !isInLogbook)
            .sort(compareByNewest)
        : [],
    ),
  );
  if (sessions.length === 0) return null;

  return (
    <Section title="Not in your logbook yet" variant="overline">
      {sessions.map((session) => (
        <SessionCard
          key={session.id}
          session={session}
          onPress={() => router.navigate(getSessionHref(session.id, 'report'))}
        />
      ))}
    </Section>
  );
}
