import type { Href } from 'expo-router';

type SessionScreen = 'report' | 'working' | 'evidence' | 'ask' | 'feedback';

export function getSessionHref(
  sessionId: string,
  screen?: SessionScreen,
  params: Record<string, string | number> = {},
): Href {
  const pathname = screen ? `/session/[id]/${screen}` : '/session/[id]';
  return { pathname, params: { ...params, id: sessionId } };
}

/** The unit sheet for a session, or for the Console draft when `sessionId` is omitted. */
export function getUnitHref(sessionId?: string): Href {
  return { pathname: '/unit', params: sessionId ? { sessionId } : {} };
}
