import { useEffect } from 'react';

import { listUpcomingMaterialIds } from '../../domain/materials';
import { useActiveClasses, useRecordsOfClasses } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useMaterialFiles } from './useMaterialFiles';

/** Keeps the files of the coming week's lessons on the device. */
export function MaterialPrefetch(): null {
  const files = useMaterialFiles();
  const today = useToday();
  const classRecords = useRecordsOfClasses(useActiveClasses(), ['lessons']);

  useEffect(() => {
    const lessons = classRecords?.flatMap((records) => records.lessons) ?? [];
    files.setPrefetchIds(listUpcomingMaterialIds(lessons, today));
  }, [classRecords, files, today]);

  return null;
}
