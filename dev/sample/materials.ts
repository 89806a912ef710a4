import { buildInsert, type RecordChange } from '../../src/domain/records/changes';
import type { SampleContext } from './context';
import { TOPICS } from './texts';

const MATERIAL_KINDS = ['exercises', 'video', 'simulation', 'quiz'];

export function buildMaterials(context: SampleContext, materialCount: number): RecordChange[] {
  const { random } = context;
  return Array.from({ length: materialCount }, (_, index) => {
    const [subject, topics] = random.drawItem(Object.entries(TOPICS));
    const kind = random.drawItem(MATERIAL_KINDS);
    return buildInsert('materials', context.createId(), {
      title: `${random.drawItem(topics)}: ${kind}`,
      type: 'link',
      tags: [subject, kind],
      localPath: null,
      remoteFileId: null,
      url: `https://example.org/materials/${index + 1}`,
      sizeBytes: 0,
    });
  });
}
