/** The record to edit was deleted, usually on another device. */
export class MissingRecordError extends Error {}

export function assertRecordExists<Entity>(
  entity: Entity | null,
  id: string,
): asserts entity is Entity {
  if (entity === null) {
    throw new MissingRecordError(`record ${id} does not exist`);
  }
}
