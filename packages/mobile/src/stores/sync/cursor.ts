import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { LogbookState } from '../logbook.store';
import { getLogbookKeyPrefix } from '../storage/logbookEntries';
import type { StorageState } from '../storage/storage.store';

const cursorEntrySchema = z.object({ revision: z.number(), unreadableCount: z.number() });

/** The server revision up to which the open logbook is complete. */
export interface Cursor {
  revision: number;
  /** Call after the page's sessions are in the logbook store. */
  advanceTo(revision: number): Promise<void>;
}

export async function loadCursor(
  storage: StoreApi<StorageState>,
  logbook: StoreApi<LogbookState>,
): Promise<Cursor> {
  const { ownerId, unreadableCount } = logbook.getState();
  const { readEntry, writeEntry, flushWrites } = storage.getState();
  const key = `${getLogbookKeyPrefix(ownerId)}cursor`;
  let entry = await readEntry(key, cursorEntrySchema);

  const cursor: Cursor = {
    // Pulling everything again restores a newly unreadable session from the server.
    revision: entry && unreadableCount <= entry.unreadableCount ? entry.revision : 0,
    advanceTo: async (revision) => {
      cursor.revision = revision;
      if (entry?.revision === revision && entry.unreadableCount === unreadableCount) return;
      // The stored cursor never passes the stored sessions, so a restart pulls what was not saved.
      if (!(await flushWrites()) || logbook.getState().ownerId !== ownerId) return;
      entry = { revision, unreadableCount };
      writeEntry(key, entry);
    },
  };
  return cursor;
}
