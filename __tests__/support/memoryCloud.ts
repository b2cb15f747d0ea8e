import type { StoredRecord, SyncStore } from '../../src/sync/syncStore';

const PAGE_SIZE = 3;

/** A cloud database in memory, with a clock of its own. It keeps the contract in docs/sync.md. */
export function memoryCloud() {
  const records = new Map<string, StoredRecord & { acceptedAt: number }>();
  let clock = 0;
  const store: SyncStore = {
    status: async () => 'available',
    async push(record, baseRevision) {
      const current = records.get(record.id);
      if (current && current.revision !== baseRevision) return { accepted: false, current };
      const revision = (current?.revision ?? baseRevision ?? 0) + 1;
      const earlierTokens = current ? [...current.earlierTokens, current.token] : [];
      records.set(record.id, { ...record, revision, earlierTokens, acceptedAt: ++clock });
      return { accepted: true, revision };
    },
    async pullSince(date) {
      const page = [...records.values()]
        .filter(({ acceptedAt }) => acceptedAt > date)
        .sort((a, b) => a.acceptedAt - b.acceptedAt)
        .slice(0, PAGE_SIZE);
      return { records: page, until: page.at(-1)?.acceptedAt ?? date };
    },
  };
  return { ...store, records };
}
