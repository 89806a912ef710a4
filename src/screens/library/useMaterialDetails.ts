import { useTranslation } from 'react-i18next';

import { getHostName } from '../../domain/materials';
import type { Material } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';

/** Returns a line such as "PDF · 1.2 MB · Fractions, Year 7". */
export function useMaterialDetails({ type, url, sizeBytes, tags }: Material): string {
  const { t } = useTranslation('library');
  const { formatFileSize } = useFormat();
  const source = url === null ? formatFileSize(sizeBytes) : getHostName(url);
  return [t(`types.${type}`), source, tags.join(', ')].filter(Boolean).join(' · ');
}
