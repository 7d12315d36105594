import type { SqlExecutor } from '@/api/database';
import { offsetCoordinates } from '@/models/maps/coordinates';
import { createMapShape } from '@/models/maps/map-shape';
import type { DescriptionAttributes } from '@/models/operations/description';
import type { Operation } from '@/models/operations/operation';
import { saveShape } from '@/repositories/maps/shapes';
import { insertAddendum } from '@/repositories/operations/addenda';
import { insertVersion } from '@/repositories/operations/descriptions';
import { insertEvent } from '@/repositories/operations/events';
import { insertSecondaryLocation } from '@/repositories/operations/secondary-locations';
import { insertDeployment, insertVehicleTask } from '@/repositories/operations/vehicles';
import { getAudioDirectory } from '@/services/operations/operation-files';

import { DEMO_ADDRESSES } from '../demo-region/locations';
import type { FakeApp } from '../fake-app';
import { encodeFakeClip } from '../fakes/operations/audio';

// Every `seconds` value counts from the start of the operation; shape points are metres east and north of the scene.

const VEHICLES = [
  { callSign: 'Peter 23/2', seconds: 41, task: 'Fahndung Richtung Norden', releaseSeconds: null },
  { callSign: 'Peter 23/3', seconds: 77, task: 'Bereitstellung U Osterstraße', releaseSeconds: 1710 },
  { callSign: 'Peter 27/1', seconds: 305, task: 'Absperrung Kiosk', releaseSeconds: null },
];

const SUSPECT: DescriptionAttributes = {
  weapon: ['Messer'],
  sex: ['männlich'],
  age: ['18–25 Jahre'],
  height: ['180–190 cm'],
  clothing: ['schwarze Jacke', 'blaue Jeans'],
  escapeMode: ['zu Fuß'],
  escapeDirection: ['Norden'],
};

const VERSIONS = [
  { subjectNumber: 1, number: 1, seconds: 58, text: '', attributes: SUSPECT },
  {
    subjectNumber: 2,
    number: 1,
    seconds: 420,
    text: 'Trägt eine Sporttasche',
    attributes: { sex: ['männlich'], build: ['kräftig'] },
  },
  {
    subjectNumber: 1,
    number: 2,
    seconds: 663,
    text: '',
    attributes: { ...SUSPECT, clothing: ['rote Jacke', 'blaue Jeans'] },
  },
];

const SHAPES = [
  {
    kind: 'cordon',
    label: 'Kiosk',
    seconds: 290,
    points: [
      [-28, 22],
      [30, 16],
      [26, -26],
      [-32, -20],
    ],
  },
  {
    kind: 'searchArea',
    label: 'Nord',
    seconds: 350,
    points: [
      [-70, 60],
      [-50, 230],
      [160, 210],
      [130, 45],
    ],
  },
  { kind: 'staging', label: 'RTW', seconds: 372, points: [[-90, -8]] },
] as const;

const EVENTS = [
  { kind: 'ambulanceRequested', seconds: 260 },
  { kind: 'arrest', seconds: 1265 },
  { kind: 'caution', seconds: 1310 },
] as const;

const CLIP_DURATION_MS = 14_000;

export async function insertRobberyEntries(
  { fakes }: FakeApp,
  transaction: SqlExecutor,
  operation: Operation,
): Promise<void> {
  const { createId } = fakes.random;
  const operationId = operation.id;
  const getTime = (seconds: number) => new Date(Date.parse(operation.startedAt) + seconds * 1000).toISOString();
  const clip = {
    path: `${getAudioDirectory(operationId)}/description.m4a`,
    durationMs: CLIP_DURATION_MS,
    wasInterrupted: false,
  };
  await fakes.fileStore.writeBytes(clip.path, encodeFakeClip(CLIP_DURATION_MS));

  for (const { callSign, seconds, task, releaseSeconds } of VEHICLES) {
    const id = createId();
    const releasedAt = releaseSeconds === null ? null : getTime(releaseSeconds);
    await insertDeployment(transaction, { id, operationId, callSign, addedAt: getTime(seconds), releasedAt });
    await insertVehicleTask(transaction, {
      id: createId(),
      deploymentId: id,
      text: task,
      assignedAt: getTime(seconds + 9),
    });
  }
  for (const { subjectNumber, seconds, ...content } of VERSIONS) {
    const version = {
      ...content,
      id: createId(),
      audio: content.number === 2 ? clip : null,
      savedAt: getTime(seconds),
    };
    await insertVersion(transaction, operationId, { kind: 'suspect', number: subjectNumber }, version);
  }
  for (const { kind, label, seconds, points: offsets } of SHAPES) {
    const points = offsets.map(([east, north]) => offsetCoordinates(operation.address, east, north));
    await saveShape(
      transaction,
      createMapShape({ id: createId(), operationId, kind, label, points, createdAt: getTime(seconds) }),
    );
  }
  for (const { kind, seconds } of EVENTS) {
    await insertEvent(transaction, { id: createId(), operationId, kind, occurredAt: getTime(seconds) });
  }
  await insertSecondaryLocation(transaction, {
    id: createId(),
    operationId,
    address: DEMO_ADDRESSES.hauptstrasse12,
    addedAt: getTime(1180),
  });
  await insertAddendum(transaction, {
    id: createId(),
    operationId,
    text: 'Messer im Gebüsch an der Hauptstraße sichergestellt.',
    addedAt: getTime(4200),
  });
}
