import { type AppData, deviceDataSchema } from '../domain/schemas/appData';
import type { StorageServices } from './AppDataStorage';
import { readGeneration } from './storageInstance';

/**
 * Reads each device field that is still valid in storage that cannot be loaded
 * as a whole. The newer instance takes precedence. Never throws.
 */
export function salvageDeviceData({
  keyValueStores,
  logger,
}: StorageServices): Partial<AppData> {
  const fields: Record<string, unknown> = {};
  for (const [key, schema] of Object.entries(deviceDataSchema.shape)) {
    let salvagedGeneration = -Infinity;
    for (const instance of keyValueStores) {
      try {
        const text = instance.getString(key);
        const generation = readGeneration(instance);
        if (text !== undefined && generation > salvagedGeneration) {
          fields[key] = schema.parse(JSON.parse(text));
          salvagedGeneration = generation;
        }
      } catch (error) {
        logger.logError('storage.parse', error);
      }
    }
  }
  return fields;
}
