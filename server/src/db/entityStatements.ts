import { ENTITY_NAMES, type EntityName } from '@daylark/core';
import { getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import { getEntityTable } from './entityTables.ts';

/** Stands for a record's field names and its columns of fixed size. */
export const RECORD_OVERHEAD_BYTES = 200;

type StatementFragments = {
  table: SQL;
  ownerColumn: SQL;
  /** Selects the record's columns under their field names. */
  selectFrom: SQL;
  /** Copies the record's columns and its version from the `excluded` row. */
  upsertAssignments: SQL;
  /** A record's approximate size, uncompressed. */
  byteCount: SQL;
  /** Includes the server-only columns. */
  columnNames: { field: string; columnName: string }[];
};

function quoteName(name: string): string {
  return `"${toSnakeCase(name)}"`;
}

function buildFragments(entity: EntityName): StatementFragments {
  const { table, ownerColumn, recordColumns } = getEntityTable(entity);
  const tableName = quoteName(getTableName(table));
  const recordFields = Object.keys(recordColumns);
  const selections = recordFields.map((field) => `${quoteName(field)} as "${field}"`);
  const assignments = [...recordFields, 'version']
    .filter((field) => field !== 'id')
    .map(quoteName)
    .map((column) => `${column} = excluded.${column}`);
  const lengths = Object.entries(recordColumns)
    .filter(([, column]) => /^(text|json)|\[\]$/.test(column.getSQLType()))
    .map(([field]) => `coalesce(octet_length(${quoteName(field)}::text), 0)`);
  return {
    byteCount: sql.raw(`(${[RECORD_OVERHEAD_BYTES, ...lengths].join(' + ')})`),
    table: sql.raw(tableName),
    ownerColumn: sql.raw(`${tableName}.${quoteName(ownerColumn.name)}`),
    selectFrom: sql.raw(`select ${selections.join()} from ${tableName}`),
    upsertAssignments: sql.raw(assignments.join()),
    columnNames: Object.keys(getTableColumns<PgTable>(table)).map((field) => ({
      field,
      columnName: toSnakeCase(field),
    })),
  };
}

/**
 * The constant parts of each entity's statements, rendered once from the table definitions:
 * Drizzle takes longer to render a column list than PostgreSQL takes to run the query.
 */
export const ENTITY_STATEMENTS = Object.fromEntries(
  ENTITY_NAMES.map((entity) => [entity, buildFragments(entity)]),
) as Record<EntityName, StatementFragments>;
