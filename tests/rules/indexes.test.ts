// The emulator runs any query without an index, so a missing index would fail only in production.
import { WORKER_QUERIES } from './workerQueries';
import { fieldOverrides, indexes } from '@/firestore.indexes.json';

describe('firestore.indexes.json', () => {
  it.each(WORKER_QUERIES)('has the composite index for $collectionName', (query) => {
    const ownerMode =
      query.ownerField === 'workerIds' ? { arrayConfig: 'CONTAINS' } : { order: 'ASCENDING' };

    expect(indexes).toContainEqual({
      collectionGroup: query.collectionName,
      queryScope: 'COLLECTION',
      fields: [
        { fieldPath: 'companyId', order: 'ASCENDING' },
        { fieldPath: query.ownerField, ...ownerMode },
        {
          fieldPath: query.rangeField,
          order: query.direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
        },
      ],
    });
  });

  it.each([
    ['jobs', 'fieldChanges'],
    ['signatures', 'strokesSvg'],
    ['signatures', 'signedEntries'],
  ])('exempts %s.%s from indexing', (collectionGroup, fieldPath) => {
    expect(fieldOverrides).toContainEqual({ collectionGroup, fieldPath, indexes: [] });
  });
});
