import { EMPTY_DESCRIPTION } from '@/models/operations/description';

import { DEMO_ADDRESSES } from '../demo-region/locations';
import type { FakeApp } from '../fake-app';

export const WITNESS_NAME = 'Yılmaz-Łukasz';

const SUSPECT = { kind: 'suspect', number: 1 } as const;
const SIGNATURE = [
  [
    { x: 40, y: 120 },
    { x: 300, y: 60 },
    { x: 520, y: 140 },
  ],
];

export interface PaperworkFlow {
  /** One user action each, from the call to the exported documents. */
  steps: (() => Promise<unknown>)[];
  getOperationId(): string;
}

export function createPaperworkFlow({ fakes, services: { operations, documents } }: FakeApp): PaperworkFlow {
  let operationId = '';
  let vehicleId = '';
  const [statementId, folderId] = [fakes.random.createId(), fakes.random.createId()];
  const getStatementRef = () => ({ id: statementId, operationId });
  const getFolderRef = () => ({ id: folderId, operationId });

  async function saveStatement(): Promise<void> {
    const draft = await documents.openStatement(getStatementRef());
    if (draft === null) {
      throw new Error(`No operation has operationId "${operationId}"`);
    }
    await documents.saveStatementDraft(getStatementRef(), {
      ...draft.content,
      lastName: WITNESS_NAME,
      statementText: 'Ich sah zwei Männer.',
    });
  }

  return {
    getOperationId: () => operationId,
    steps: [
      async () => (operationId = (await operations.startOperation({ address: DEMO_ADDRESSES.hauptstrasse12 })).id),
      async () => (vehicleId = (await operations.addVehicle(operationId, 'Peter 14/1')).id),
      () => operations.assignTask(operationId, vehicleId, 'Rückseite sichern'),
      () => operations.recordArrival(operationId),
      () => operations.saveDescription(operationId, SUSPECT, { content: { ...EMPTY_DESCRIPTION, text: 'rote Jacke' } }),
      () => operations.recorder.startRecording(operationId, SUSPECT),
      () => operations.recorder.stopRecording(),
      () => operations.updateNotes(operationId, { notes: 'Zeugin wartet im Kiosk', fileRef: '023/1K/0412' }),
      () => operations.endOperation(operationId),
      () => operations.addAddendum(operationId, 'Zeugin erneut erreicht'),
      saveStatement,
      () => documents.signStatement(getStatementRef(), { witness: SIGNATURE, officer: SIGNATURE }),
      () => documents.exportStatement(getStatementRef()),
      () => documents.addPhotos(getFolderRef(), 'camera'),
      () => documents.exportPhotoFolder(getFolderRef()),
    ],
  };
}

/** Runs a whole operation with audio, a signed statement, a photo and their PDFs, and returns its id. */
export async function runPaperworkFlow(app: FakeApp): Promise<string> {
  const flow = createPaperworkFlow(app);
  for (const runStep of flow.steps) {
    await runStep();
  }
  return flow.getOperationId();
}
