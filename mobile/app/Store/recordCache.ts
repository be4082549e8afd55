import {
  applyChanges,
  EMPTY_RECORD_SET,
  ENTITY_NAMES,
  type EntityName,
  type RecordChange,
  type RecordSet,
} from '@daylark/core';

import type { KeyValueStorage } from '../Types/Services/keyValueStorage';
import { FORMAT_VERSION, FORMAT_VERSIONS, upgradeRecords } from './formatUpgrades';

const MANIFEST_KEY = 'manifest';
const SYNC_TIME_KEY = 'syncTime';
const BUCKET_KEY_PREFIX = 'bucket:';

type Manifest = {
  formatVersion: number;
  userId: string;
  cursor: string;
  /** A write-ahead log: changes up to `cursor` that the buckets may not hold yet. */
  journal: readonly RecordChange[];
};

/** A bucket of an earlier format version lacks the entities that were added since. */
type Bucket = Partial<Record<EntityName, { id: string }[]>>;

/** `isSnapshot` means that `changes` holds every record, not a difference. */
export type ChangeBatch = { changes: RecordChange[]; cursor: string; isSnapshot: boolean };

export type CachedRecords = { records: RecordSet; cursor: string | null };

export type RecordCache = {
  load: () => CachedRecords;
  save: (batch: ChangeBatch) => void;
  /** When the records were last known to be current, in epoch milliseconds. Call after `load`. */
  loadSyncTime: () => number | null;
  saveSyncTime: (time: number) => void;
};

export function createRecordCache(storage: KeyValueStorage, userId: string): RecordCache {
  function readBuckets(keys: readonly string[]): RecordSet {
    const buckets = keys
      .flatMap((key) => storage.getString(key) ?? [])
      .map((text) => JSON.parse(text) as Bucket);
    const tables = ENTITY_NAMES.map((entity) => {
      const table = new Map<string, unknown>();
      buckets.forEach((bucket) =>
        bucket[entity]?.forEach((record) => table.set(record.id, record)),
      );
      return [entity, table];
    });
    return Object.fromEntries(tables) as RecordSet;
  }

  function readAllBuckets(): RecordSet {
    return readBuckets(storage.getAllKeys().filter((key) => key.startsWith(BUCKET_KEY_PREFIX)));
  }

  function writeBuckets(changes: readonly RecordChange[]): void {
    const changesByBucket = new Map<string, RecordChange[]>();
    for (const change of changes) {
      // The last two digits of a UUID spread the records evenly over 256 buckets.
      const key = BUCKET_KEY_PREFIX + change.id.slice(-2);
      const bucketChanges = changesByBucket.get(key) ?? [];
      bucketChanges.push(change);
      changesByBucket.set(key, bucketChanges);
    }
    changesByBucket.forEach((bucketChanges, key) => {
      storage.set(key, serializeBucket(applyChanges(readBuckets([key]), bucketChanges)));
    });
  }

  function writeManifest(cursor: string, journal: readonly RecordChange[]): void {
    const manifest: Manifest = { formatVersion: FORMAT_VERSION, userId, cursor, journal };
    storage.set(MANIFEST_KEY, JSON.stringify(manifest));
  }

  function commitChanges(cursor: string, changes: readonly RecordChange[]): void {
    writeBuckets(changes);
    writeManifest(cursor, []);
  }

  function readRecords(): CachedRecords | null {
    const manifest = JSON.parse(storage.getString(MANIFEST_KEY) ?? 'null') as Manifest | null;
    if (manifest?.userId !== userId || !FORMAT_VERSIONS.includes(manifest.formatVersion))
      return null;
    const { formatVersion, cursor, journal } = manifest;
    if (formatVersion < FORMAT_VERSION) {
      // The earlier app may have skipped entities that it did not know, so its cursor is dropped.
      // Nothing is written until the resulting snapshot replaces the cache.
      const records = applyChanges(readAllBuckets(), journal);
      return { records: upgradeRecords(records, formatVersion), cursor: null };
    }
    if (journal.length > 0) commitChanges(cursor, journal);
    return { records: readAllBuckets(), cursor };
  }

  return {
    load() {
      try {
        const cachedRecords = readRecords();
        if (cachedRecords) return cachedRecords;
      } catch {
        // An unreadable cache is treated as a missing one.
      }
      clearRecordCache(storage);
      return { records: EMPTY_RECORD_SET, cursor: null };
    },
    save({ changes, cursor, isSnapshot }) {
      // A difference is useless without the records that a failed write dropped.
      if (!isSnapshot && storage.getString(MANIFEST_KEY) === undefined) return;
      try {
        if (isSnapshot) clearRecordCache(storage);
        else writeManifest(cursor, changes);
        commitChanges(cursor, changes);
      } catch {
        // The storage is full. The app continues from memory and downloads again at next launch.
        clearRecordCache(storage);
      }
    },
    loadSyncTime: () => Number(storage.getString(SYNC_TIME_KEY)) || null,
    saveSyncTime(time) {
      try {
        storage.set(SYNC_TIME_KEY, String(time));
      } catch {
        // The storage is full. The previous value overstates the cache's age, which is safe.
      }
    },
  };
}

export function clearRecordCache(storage: KeyValueStorage): void {
  // The manifest goes first, so that an interruption cannot leave a cursor without its records.
  storage.remove(MANIFEST_KEY);
  storage.getAllKeys().forEach((key) => storage.remove(key));
}

function serializeBucket(records: RecordSet): string {
  const entries = ENTITY_NAMES.map((entity) => [entity, [...records[entity].values()]]);
  return JSON.stringify(Object.fromEntries(entries));
}
