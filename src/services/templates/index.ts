import type { SqlExecutor } from '@/api/database';
import { normalizeText } from '@/lib/text/normalize-text';
import type { AddressRef } from '@/models/addresses/address-ref';
import { createMapShape, type MapShape } from '@/models/maps/map-shape';
import {
  type LocationTemplate,
  matchTemplate,
  templateFieldsSchema,
  type TemplateInput,
} from '@/models/templates/location-template';
import { deleteTemplateShapes, saveShape } from '@/repositories/maps/shapes';
import { deleteTemplateRow, findTemplates, saveTemplateRow } from '@/repositories/templates/templates';
import type { ServiceContext } from '@/services/service-context';

export interface TemplateServices {
  /** Sorted by name. */
  getTemplates(): Promise<LocationTemplate[]>;
  findTemplateAt(location: AddressRef): Promise<LocationTemplate | null>;
  /** Creates a template, or replaces the one with `id`. */
  saveTemplate(input: TemplateInput, id?: string): Promise<LocationTemplate>;
  deleteTemplate(id: string): Promise<void>;
  /** Gives the operation its own copies, which later changes to `template` do not affect. */
  copyStagingPositions(
    transaction: SqlExecutor,
    template: LocationTemplate,
    operationId: string,
    createdAt: string,
  ): Promise<void>;
}

type ShapeOrigin = Pick<MapShape, 'createdAt'> & Partial<Pick<MapShape, 'operationId' | 'templateId'>>;

export function createTemplateServices({ database, clock, random }: ServiceContext): TemplateServices {
  async function insertStagingShapes(
    transaction: SqlExecutor,
    template: LocationTemplate,
    origin: ShapeOrigin,
  ): Promise<void> {
    for (const { label, ...point } of template.stagingPositions) {
      await saveShape(
        transaction,
        createMapShape({ ...origin, id: random.createId(), kind: 'staging', label, points: [point] }),
      );
    }
  }

  return {
    async getTemplates() {
      const entries = (await findTemplates(database)).map((template) => ({
        template,
        key: normalizeText(template.name),
      }));
      return entries.sort((first, second) => (first.key < second.key ? -1 : 1)).map(({ template }) => template);
    },
    findTemplateAt: async (location) => matchTemplate(await findTemplates(database), location),
    async saveTemplate(input, id = random.createId()) {
      const template = { id, ...templateFieldsSchema.parse(input) };
      await database.runTransaction(async (transaction) => {
        await saveTemplateRow(transaction, template);
        await deleteTemplateShapes(transaction, id);
        await insertStagingShapes(transaction, template, { templateId: id, createdAt: clock.getNow().toISOString() });
      });
      return template;
    },
    deleteTemplate: (id) => deleteTemplateRow(database, id),
    copyStagingPositions: (transaction, template, operationId, createdAt) =>
      insertStagingShapes(transaction, template, { operationId, createdAt }),
  };
}
