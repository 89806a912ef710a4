import { useState } from 'react';

import type { SchoolCalendar } from '../../domain/calendar';
import type { HolidayFile, HolidayFileError } from '../../domain/calendar/holidayFile';
import { usePorts } from '../../hooks/usePorts';
import { useTranslation } from '../../i18n/useTranslation';

type PickError = HolidayFileError | 'tooLarge' | 'unreadable';

interface HolidayFilePicker {
  pickFile: () => Promise<void>;
  isReading: boolean;
  errorMessage: string | undefined;
}

const MAX_FILE_BYTES = 2 * 1024 * 1024;

export function useHolidayFile(
  year: SchoolCalendar,
  onRead: (file: HolidayFile) => void,
): HolidayFilePicker {
  const { t } = useTranslation('timetable');
  const { filePicker } = usePorts();
  const [error, setError] = useState<PickError>();
  const [isReading, setIsReading] = useState(false);

  const pickFile = async (): Promise<void> => {
    setError(undefined);
    try {
      const [file] = await filePicker.pickFiles();
      if (!file) return;
      if (file.sizeBytes > MAX_FILE_BYTES) return setError('tooLarge');
      setIsReading(true);
      const { readHolidayFile } = await import('../../domain/calendar/holidayFile');
      const result = await readHolidayFile(await file.readBytes(), year);
      if ('error' in result) return setError(result.error);
      const holidays = result.holidays.map((holiday) => ({
        ...holiday,
        name: holiday.name || t('holidays.title'),
      }));
      onRead({ ...result, holidays });
    } catch {
      setError('unreadable');
    } finally {
      setIsReading(false);
    }
  };

  return {
    pickFile,
    isReading,
    errorMessage: error && t(`holidays.errors.${error}`, { year: year.name }),
  };
}
