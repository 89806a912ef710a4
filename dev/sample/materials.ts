import { buildInsert, type RecordChange } from '../../src/domain/records/changes';
import type { SampleContext } from './context';
import { TOPICS } from './texts';

const MATERIAL_KINDS = ['exercises', 'video', 'simulation', 'quiz'];

export function buildMaterials(context: SampleContext, materialCount: number): RecordChange[] {
  const { random } = context;
  const titleCounts = new Map<string, number>();
  return Array.from({ length: materialCount }, (_, index) => {
    const [subject, topics] = random.drawItem(Object.entries(TOPICS));
    const kind = random.drawItem(MATERIAL_KINDS);
    const title = `${random.drawItem(topics)}: ${kind}`;
    const titleCount = (titleCounts.get(title) ?? 0) + 1;
    titleCounts.set(title, titleCount);
    return buildInsert('materials', context.createId(), {
      title: titleCount > 1 ? `${title} ${titleCount}` : title,
      type: 'link',
      tags: [subject, kind],
      localPath: null,
      remoteFileId: null,
      url: `https://example.org/materials/${index + 1}`,
      sizeBytes: 0,
    });
  });
}
