import { buildFileFields, countLessonsUsing } from '../domain/materials';
import { buildInsert } from '../domain/records/changes';
import type { PickedFile } from '../ports/device';
import { readPickedFile } from '../storage/files';
import { getMaterialFiles } from './materialFiles';
import type { AppThunk } from './thunk';

/** Stores `pickedFile` as a new material and resolves with its id. */
export function addFileMaterial(pickedFile: PickedFile): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { ports, dataSession }) => {
    const { records } = dataSession.get();
    const files = dispatch(getMaterialFiles());
    const file = await readPickedFile(ports.imageEncoder, pickedFile);
    const id = ports.crypto.createUuid();
    try {
      await files.writeFile(id, file.bytes);
      await records.saveChanges([buildInsert('materials', id, buildFileFields(id, file))]);
      return id;
    } catch (error) {
      await files.discardFile(id);
      throw error;
    }
  };
}

/** Counts the lessons of all classes, archived ones too, without keeping them in the state. */
export function countMaterialUses(materialId: string): AppThunk<Promise<number>> {
  return async (_dispatch, _getState, { dataSession }) => {
    const { records } = dataSession.get();
    let lessonCount = 0;
    for (const schoolClass of await records.loadPartition({ table: 'classes', classId: null })) {
      if (schoolClass.deletedAt) continue;
      const lessons = await records.loadPartition({ table: 'lessons', classId: schoolClass.id });
      lessonCount += countLessonsUsing(lessons, materialId);
    }
    return lessonCount;
  };
}
