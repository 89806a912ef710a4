import type { ReactElement } from 'react';

import { Badge, type IconName, type Tone } from '../../components';
import type { LessonStatus } from '../../domain/records/schedule';
import { useTranslation } from '../../i18n/useTranslation';

export const STATUS_APPEARANCE: Record<LessonStatus, { tone: Tone; icon?: IconName }> = {
  planned: { tone: 'primary' },
  held: { tone: 'success', icon: 'checkmark' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

export function StatusBadge({ status }: { status: LessonStatus }): ReactElement {
  const { t } = useTranslation('lessons');
  return <Badge label={t(`status.${status}`)} {...STATUS_APPEARANCE[status]} />;
}
