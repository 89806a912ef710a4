import { hasFile } from '../../domain/materials';
import type { Material } from '../../domain/records';
import type { RecordRepository } from '../../storage/recordRepository';

interface MaterialListener {
  onWrite: () => void;
  onErase: (materialId: string) => void;
}

/** The materials that have a file, including soft-deleted ones. Loaded on first use. */
export class MaterialIndex {
  private materials: Map<string, Material> | undefined;
  readonly stop: () => void;

  constructor(
    private readonly records: RecordRepository,
    { onWrite, onErase }: MaterialListener,
  ) {
    this.stop = records.subscribe(({ written, erased }) => {
      let hasWrites = false;
      for (const { table, record } of written) {
        if (table !== 'materials' || !hasFile(record)) continue;
        this.materials?.set(record.id, record);
        hasWrites = true;
      }
      if (hasWrites) onWrite();
      for (const { table, id } of erased) {
        if (table !== 'materials') continue;
        this.materials?.delete(id);
        onErase(id);
      }
    });
  }

  async getMaterials(): Promise<ReadonlyMap<string, Material>> {
    if (this.materials) return this.materials;
    const materials = await this.records.loadPartition({ table: 'materials', classId: null });
    this.materials ??= new Map(
      materials.filter(hasFile).map((material) => [material.id, material]),
    );
    return this.materials;
  }

  async findLiveMaterial(id: string): Promise<Material | undefined> {
    const material = (await this.getMaterials()).get(id);
    return material?.deletedAt === null ? material : undefined;
  }
}
