import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import type { AddressRef } from '@/models/addresses/address-ref';
import { getDistanceMeters } from '@/models/maps/coordinates';
import { createMapShape, findShapeProblem, type MapShape } from '@/models/maps/map-shape';
import type { ShapeDraft } from '@/models/operations/drafts';
import type { OperationEvent, QuickEventKind } from '@/models/operations/event';
import type { Offence, SecondaryLocation } from '@/models/operations/operation';
import { parseOptionalText } from '@/models/operations/text-limits';
import { deleteShape, findOperationShapes, saveShape } from '@/repositories/maps/shapes';
import { deleteEvent, findEvents, insertEvent } from '@/repositories/operations/events';
import {
  deleteSecondaryLocation,
  findSecondaryLocations,
  insertSecondaryLocation,
} from '@/repositories/operations/secondary-locations';
import type { ServiceContext } from '@/services/service-context';

import type { OperationWriter } from './operation-writer';

const DOUBLE_TAP_INTERVAL_MS = 1000;

/** What happened and where: the offence, drawings, secondary locations and timed events of an active operation. */
export interface SceneService {
  updateOffence(operationId: string, changes: Partial<Offence>): Promise<void>;
  addShape(operationId: string, draft: ShapeDraft): Promise<MapShape>;
  /** Changes a shape's label, or restores a removed shape with its original time. */
  saveShape(shape: MapShape & { operationId: string }): Promise<void>;
  removeShape(operationId: string, shapeId: string): Promise<void>;
  addSecondaryLocation(operationId: string, address: AddressRef): Promise<SecondaryLocation>;
  removeSecondaryLocation(location: SecondaryLocation): Promise<void>;
  restoreSecondaryLocation(location: SecondaryLocation): Promise<void>;
  /** The same event twice within a second counts as a double tap and is logged once. */
  logEvent(operationId: string, kind: QuickEventKind): Promise<OperationEvent>;
  removeEvent(operationId: string, eventId: string): Promise<void>;
}

function parseShape(shape: Parameters<typeof createMapShape>[0]): MapShape {
  const problem = findShapeProblem(shape.kind, shape.points);
  if (problem !== null) {
    throw new UserError(
      `Invalid shape of kind "${shape.kind}": ${problem}`,
      t(`operations.drawing.problems.${problem}`),
    );
  }
  return createMapShape({ ...shape, label: parseOptionalText('label', shape.label ?? '') });
}

function isDuplicateLocation(first: AddressRef, second: AddressRef): boolean {
  return first.label === second.label && first.detail === second.detail && getDistanceMeters(first, second) < 5;
}

export function createSceneService({ random }: ServiceContext, { runLoggedWrite }: OperationWriter): SceneService {
  return {
    updateOffence: (operationId, changes) =>
      runLoggedWrite(operationId, async ({ operation, loggedAt, saveOperation }) => {
        const { reason, offenceAt } = { ...operation, ...changes };
        if (offenceAt !== null && offenceAt > loggedAt) {
          throw new UserError(`offenceAt ${offenceAt} is after ${loggedAt}`, t('operations.errors.offenceInFuture'));
        }
        await saveOperation({ ...operation, reason: parseOptionalText('reason', reason), offenceAt });
      }),

    addShape: (operationId, draft) =>
      runLoggedWrite(operationId, async ({ transaction, loggedAt }) => {
        const shape = parseShape({ ...draft, id: random.createId(), operationId, createdAt: loggedAt });
        await saveShape(transaction, shape);
        return shape;
      }),

    saveShape: (shape) =>
      runLoggedWrite(shape.operationId, ({ transaction }) => saveShape(transaction, parseShape(shape))),

    removeShape: (operationId, shapeId) =>
      runLoggedWrite(operationId, async ({ transaction }) => {
        const shapes = await findOperationShapes(transaction, operationId);
        if (shapes.some(({ id }) => id === shapeId)) {
          await deleteShape(transaction, shapeId);
        }
      }),

    addSecondaryLocation: (operationId, address) =>
      runLoggedWrite(operationId, async ({ transaction, loggedAt }) => {
        const locations = await findSecondaryLocations(transaction, operationId);
        if (locations.some((location) => isDuplicateLocation(location.address, address))) {
          throw new UserError('address is already a secondary location', t('operations.errors.duplicateLocation'));
        }
        const location = { id: random.createId(), operationId, address, addedAt: loggedAt };
        await insertSecondaryLocation(transaction, location);
        return location;
      }),

    removeSecondaryLocation: ({ id, operationId }) =>
      runLoggedWrite(operationId, ({ transaction }) => deleteSecondaryLocation(transaction, operationId, id)),

    restoreSecondaryLocation: (location) =>
      runLoggedWrite(location.operationId, ({ transaction }) => insertSecondaryLocation(transaction, location)),

    logEvent: (operationId, kind) =>
      runLoggedWrite(operationId, async ({ transaction, loggedAt }) => {
        const previous = (await findEvents(transaction, operationId)).at(-1);
        if (
          previous?.kind === kind &&
          Date.parse(loggedAt) - Date.parse(previous.occurredAt) < DOUBLE_TAP_INTERVAL_MS
        ) {
          return previous;
        }
        const event = { id: random.createId(), operationId, kind, occurredAt: loggedAt };
        await insertEvent(transaction, event);
        return event;
      }),

    removeEvent: (operationId, eventId) =>
      runLoggedWrite(operationId, ({ transaction }) => deleteEvent(transaction, operationId, eventId)),
  };
}
