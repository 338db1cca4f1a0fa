import type { Query } from 'firebase/firestore';
import type * as v from 'valibot';

export interface ListDocument {
  id: string;
}

export interface ListDefinition<Document extends ListDocument = ListDocument> {
  /** Unique per query. Names the list in the query cache and in storage. */
  name: string;
  /** The last `YYYY-MM-DD` date on which the stored copy is kept, or null for no expiry. */
  expiresOn: string | null;
  schema: v.GenericSchema<unknown, Document>;
  query: Query;
}

export type ListStatus = 'connecting' | 'live' | 'unreachable' | 'failed';

export interface SyncedList<Document extends ListDocument = ListDocument> {
  documents: Document[];
  /** When the server last confirmed `documents`. Null until they have been loaded once. */
  syncedAt: string | null;
  status: ListStatus;
}
