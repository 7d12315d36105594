import { ADDRESS_SCHEMA } from '@/repositories/addresses/schema';
import { ARCHIVE_SCHEMA } from '@/repositories/archive/schema';
import { DOCUMENT_SCHEMA } from '@/repositories/documents/schema';
import { MAP_SCHEMA } from '@/repositories/maps/schema';
import { NAVIGATION_SCHEMA } from '@/repositories/navigation/schema';
import { OPERATION_SCHEMA } from '@/repositories/operations/schema';
import { SHIFT_SCHEMA } from '@/repositories/shifts/schema';
import { TEMPLATE_SCHEMA } from '@/repositories/templates/schema';

/** The script at index n takes a database from `user_version` n to n + 1. A released script never changes. */
export const MIGRATIONS: readonly string[] = [
  [
    ADDRESS_SCHEMA,
    TEMPLATE_SCHEMA,
    OPERATION_SCHEMA,
    MAP_SCHEMA,
    NAVIGATION_SCHEMA,
    DOCUMENT_SCHEMA,
    SHIFT_SCHEMA,
    ARCHIVE_SCHEMA,
  ].join('\n'),
];
