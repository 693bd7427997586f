import type { Session, Turn } from '@/domain/session';

/** The props of a component that shows one turn of a session. */
export interface TurnProps {
  session: Session;
  turn: Turn;
}
