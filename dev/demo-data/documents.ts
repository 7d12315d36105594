import { MINUTE_MS } from '@/lib/berlin-time';
import { EMPTY_FILTER } from '@/models/archive/archive-filter';
import { toPhotoFolderDraft } from '@/models/documents/photo-folder';
import { identifiesOfficer } from '@/models/documents/profile';
import { createStatementContent } from '@/models/documents/statement';
import type { Operation } from '@/models/operations/operation';

import type { FakeApp } from '../fake-app';
import { buildSignature, SAMPLE_PROFILE } from '../testing/document-builders';

const STATEMENT_TEXT = `Ich stand an der Bushaltestelle gegenüber dem Kiosk und wartete auf die Linie 5. Auf einmal hörte ich Glas splittern. Dann kamen zwei Männer aus dem Laden gerannt.

Der Größere trug eine rote Jacke mit Kapuze und hielt etwas Längliches in der rechten Hand. Ob es ein Messer war, kann ich nicht sicher sagen. Der andere hatte einen dunklen Rucksack dabei. Beide liefen in Richtung Heußweg.

Den Größeren würde ich wiedererkennen.`;

const CAPTIONS = [
  'Übersichtsaufnahme, Blick von der Haltestelle auf den Tatort',
  'Detailaufnahme, eingeschlagene Schaufensterscheibe',
  'Abgestellter Pkw vor dem Nachbarhaus',
];

async function addStatement({ fakes, services: { documents } }: FakeApp, operation: Operation): Promise<void> {
  const ref = { id: fakes.random.createId(), operationId: operation.id };
  const startedAt = new Date(fakes.clock.getNow().getTime() - 20 * MINUTE_MS).toISOString();
  const content = createStatementContent({
    lastName: 'Yılmaz',
    firstNames: 'Ayşe',
    birthDate: '03.04.1985',
    occupation: 'Krankenpflegerin',
    address: 'Lindenallee 20, 22305 Hamburg',
    relationship: 'unrelated',
    subject: operation.reason,
    location: SAMPLE_PROFILE.unit,
    startedAt,
    cautionedAt: startedAt,
    statementText: STATEMENT_TEXT,
  });
  await documents.saveStatementDraft(ref, content);
  await documents.signStatement(ref, { witness: buildSignature(1), officer: buildSignature(3) });
}

async function addPhotoFolder({ fakes, services: { documents } }: FakeApp, operation: Operation): Promise<void> {
  const ref = { id: fakes.random.createId(), operationId: operation.id };
  for (let index = 0; index < CAPTIONS.length; index += 1) await documents.addPhotos(ref, 'camera');
  const photoFolder = await documents.openPhotoFolder(ref);
  if (!photoFolder) return;
  const captionsById = Object.fromEntries(photoFolder.photos.map(({ id }, index) => [id, CAPTIONS[index]]));
  await documents.savePhotoFolderDraft(ref, { ...toPhotoFolderDraft(photoFolder), captionsById });
}

/** Adds a profile unless there is one, and a statement and a photo folder to the latest robbery. */
export async function loadDocumentDemoData(app: FakeApp): Promise<void> {
  const { archive, documents } = app.services;
  if (!identifiesOfficer(await documents.getProfile())) await documents.saveProfile(SAMPLE_PROFILE);
  const robbery = (await archive.findOperations(EMPTY_FILTER)).operations.find(({ reason }) => reason === 'Raub');
  if (!robbery || (await documents.listStatements(robbery.id)).length > 0) return;
  await addStatement(app, robbery);
  if (app.fakes.conditions.getState().cameraPermission === 'granted') await addPhotoFolder(app, robbery);
}
