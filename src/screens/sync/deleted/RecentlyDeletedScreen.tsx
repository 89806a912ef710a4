import { useMemo, useState, type ReactElement } from 'react';

import { Picker, Screen, Skeleton } from '../../../components';
import { formatClassName } from '../../../domain/classes';
import { CLASS_TABLES, type Partition, type SchoolClass } from '../../../domain/records';
import { useAccountRecords } from '../../../hooks/useRecords';
import { useTranslation } from '../../../i18n/useTranslation';
import { listRequiredPartitions } from '../../../store/records/selectors';
import { ArchivedClassesSection } from './ArchivedClassesSection';
import { DeletedList } from './DeletedList';

/** The scope of the current classes and the library. Any other scope is a class id. */
const DEFAULT_SCOPE = 'current';

function listPartitions(classes: readonly SchoolClass[], scope: string): Partition[] {
  if (scope !== DEFAULT_SCOPE) return listRequiredPartitions([scope], CLASS_TABLES);
  const classIds = classes.filter(({ archived }) => !archived).map(({ id }) => id);
  return [{ table: 'materials', classId: null }, ...listRequiredPartitions(classIds, CLASS_TABLES)];
}

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const classes = useAccountRecords('classes');
  return (
    <Screen title={t('deleted.title')}>
      {classes ? <ScopedContent classes={classes} /> : <Skeleton />}
    </Screen>
  );
}

function ScopedContent({ classes }: { classes: readonly SchoolClass[] }): ReactElement {
  const { t } = useTranslation('sync');
  const [chosenScope, setChosenScope] = useState(DEFAULT_SCOPE);
  const scope = classes.some(({ id }) => id === chosenScope) ? chosenScope : DEFAULT_SCOPE;
  const partitions = useMemo(() => listPartitions(classes, scope), [classes, scope]);
  const archivedClasses = classes.filter(({ archived }) => archived);
  const options = [
    { value: DEFAULT_SCOPE, label: t('deleted.currentScope') },
    ...classes.map((schoolClass) => ({
      value: schoolClass.id,
      label: formatClassName(schoolClass),
      subtitle: schoolClass.schoolYear,
    })),
  ];

  return (
    <>
      {classes.length > 0 && (
        <Picker
          label={t('deleted.scope')}
          options={options}
          value={scope}
          onChange={setChosenScope}
        />
      )}
      <DeletedList key={scope} partitions={partitions} />
      {archivedClasses.length > 0 && <ArchivedClassesSection classes={archivedClasses} />}
    </>
  );
}
