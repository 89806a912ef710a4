import { getHostName } from '../../domain/materials';
import type { Material } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../i18n/useTranslation';

/** Returns a line such as "PDF · 1.2 MB", and the tags on a second line. */
export function useMaterialDetails({ type, url, sizeBytes, tags }: Material): string {
  const { t } = useTranslation('library');
  const { formatFileSize } = useFormat();
  const source = url === null ? formatFileSize(sizeBytes) : getHostName(url);
  return `${t(`types.${type}`)} · ${source}\n${tags.join(', ')}`.trimEnd();
}
