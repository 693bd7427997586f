import { createStore, type StoreApi } from 'zustand/vanilla';

import { streamTurn } from '@/api/endpoints/assistant';
import { ApiError } from '@/api/errors';
import { formatRawText } from '@/domain/answerText';
import { findEarlierVisits } from '@/domain/equipmentHistory';
import type { AnswerLine, NewSession, Session, Turn } from '@/domain/session';
import { createTurnRequest } from '@/domain/turnRequest';
import {
  appendRefusedTurn,
  appendTurn,
  applyAnswer,
  isUnsafeTurn,
  removeLastTurn,
  restartTurn,
  updateTurn,
} from '@/domain/turns';
import { getUnitKey } from '@/domain/equipmentUnits';

import type { AccountState } from './account.store';
import type { StoreDependencies } from './dependencies';
import type { DraftsState } from './drafts.store';
import { selectSession, waitForLogbook, type LogbookState } from './logbook.store';

/** The one request in flight, or the last one. The turn's state itself lives in its session. */
export interface TurnState {
  /** The session whose turn is streaming. */
  activeSessionId: string | null;
  turnId: string | null;
  lines: AnswerLine[];
  error: ApiError | null;

  /** Creates a session, asks its first question and returns the session's ID. */
  startSession(fields: Omit<NewSession, 'title'>, question: string): string;
  /** Appends a turn: refused at once if the safety filter matches, otherwise streaming. */
  startTurn(sessionId: string, question: string): void;
  /** Resends the session's last turn if it failed. */
  retryTurn(sessionId: string): void;
  /** Aborts the request and puts the session back as it was before it. */
  cancelTurn(): void;
}

interface TurnStores {
  logbook: StoreApi<LogbookState>;
  account: StoreApi<AccountState>;
  drafts: StoreApi<DraftsState>;
}

export function createTurnStore(
  { apiClient, services, createId }: StoreDependencies,
  { logbook, account, drafts }: TurnStores,
): StoreApi<TurnState> {
  let activeRequest: { abortController: AbortController; rollBackTurn: () => void } | null = null;
  const { addSession, updateSession, deleteSession } = logbook.getState();
  const getSession = (id: string): Session | undefined => selectSession(logbook.getState(), id);

  function clearAnsweredDraft({ sessionId, question }: Turn): void {
    const state = drafts.getState();
    if (state.question.trim() === question) state.clearConsole();
    if (state.sessionDrafts[sessionId]?.question.trim() === question) {
      state.updateSessionDraft(sessionId, { question: '' });
    }
  }

  async function streamLastTurn(sessionId: string, rollBackTurn: () => void): Promise<void> {
    const session = getSession(sessionId);
    const turn = session?.turns.at(-1);
    if (!session || turn?.state !== 'streaming') return;

    const request = { abortController: new AbortController(), rollBackTurn };
    activeRequest = request;
    store.setState({ activeSessionId: sessionId, turnId: turn.id, lines: [], error: null });
    const saveTurn = (changes: Partial<Turn>): void =>
      updateSession(sessionId, (current) => updateTurn(current, turn.id, changes));

    // The unit's history is complete only once the logbook has loaded.
    if (getUnitKey(session)) await waitForLogbook(logbook);
    const { sessions } = logbook.getState();
    const visits = findEarlierVisits(sessions.values(), session, session.createdAt);
    const body = createTurnRequest(session, turn, visits);
    try {
      const answer = await streamTurn(apiClient, body, {
        abortController: request.abortController,
        onLine: (line) => {
          if (activeRequest !== request) return;
          const lines = [...store.getState().lines, line];
          store.setState({ lines });
          // Stored with every line, so that the text survives if the app is killed.
          saveTurn({ rawText: formatRawText(lines.map(({ text }) => text)) });
        },
      });
      if (activeRequest !== request) return;
      saveTurn({ historyVisitCount: body.equipmentHistory?.length });
      updateSession(sessionId, (current) => applyAnswer(current, turn, answer, createId));
      if (!answer.refused) {
        account.getState().markFreeDiagnosisUsed();
        clearAnsweredDraft(turn);
      }
    } catch (error) {
      if (activeRequest !== request) return;
      if (error instanceof ApiError) store.setState({ error });
      else services.errorReporter.reportError(error);
      saveTurn({ state: 'failed' });
    }
    activeRequest = null;
    store.setState({ activeSessionId: null });
  }

  function askQuestion(sessionId: string, question: string, rollBackTurn: () => void): void {
    store.getState().cancelTurn();
    const fields = {
      id: createId(),
      question: question.trim(),
      createdAt: new Date().toISOString(),
    };
    updateSession(sessionId, (session) =>
      isUnsafeTurn(session, question)
        ? appendRefusedTurn(session, fields)
        : appendTurn(session, fields, 'streaming'),
    );
    void streamLastTurn(sessionId, rollBackTurn);
  }

  const store = createStore<TurnState>((set, get) => ({
    activeSessionId: null,
    turnId: null,
    lines: [],
    error: null,

    startSession: (fields, question) => {
      const { id } = addSession({ ...fields, title: question });
      askQuestion(id, question, () => deleteSession(id));
      return id;
    },

    startTurn: (sessionId, question) =>
      askQuestion(sessionId, question, () => updateSession(sessionId, removeLastTurn)),

    retryTurn: (sessionId) => {
      const failedTurn = getSession(sessionId)?.turns.at(-1);
      if (failedTurn?.state !== 'failed') return;
      get().cancelTurn();
      updateSession(sessionId, (session) => restartTurn(session, failedTurn));
      void streamLastTurn(sessionId, () =>
        updateSession(sessionId, (session) => updateTurn(session, failedTurn.id, failedTurn)),
      );
    },

    cancelTurn: () => {
      const request = activeRequest;
      if (!request) return;
      activeRequest = null;
      request.abortController.abort();
      request.rollBackTurn();
      set({ activeSessionId: null, turnId: null, lines: [] });
    },
  }));
  return store;
}
