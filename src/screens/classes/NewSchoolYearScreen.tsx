import { type ReactElement } from 'react';

import {
  Button,
  Card,
  ChoiceChips,
  EmptyState,
  Notice,
  Screen,
  Skeleton,
  Text,
  TextField,
} from '../../components';
import { formatClassName } from '../../domain/classes';
import { shiftSchoolYearName } from '../../domain/dates';
import { buildPromotion, suggestNextClassName, type Promotion } from '../../domain/promotion';
import { classSchema, MAX_CLASS_NAME_LENGTH } from '../../domain/records/roster';
import { ROSTER_TABLES } from '../../domain/rosterCopy';
import { useDraftState } from '../../hooks/useDraft';
import { useActiveClasses, useRecordsOfClasses } from '../../hooks/useRecords';
import { usePendingSave } from '../../hooks/usePendingSave';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';

function hasValidName({ nextName }: Promotion): boolean {
  return nextName === null || classSchema.shape.name.safeParse(nextName).success;
}

export function NewSchoolYearScreen(): ReactElement {
  const { t } = useTranslation('classes');
  const { navigate, replace } = useAppNavigation();
  const { save, isSaving } = usePendingSave();
  const classes = useRecordsOfClasses(useActiveClasses(), ROSTER_TABLES);
  const [nextNames, setNextNames] = useDraftState<Record<string, Promotion['nextName']>>(
    ['nextClassNames'],
    {},
  );
  const [endingYear] = classes?.map(({ schoolClass }) => schoolClass.schoolYear).sort() ?? [];

  if (!classes || !endingYear) {
    return (
      <Screen title={t('setup.NewSchoolYear.title')}>
        {classes ? (
          <EmptyState
            icon="people-outline"
            title={t('list.emptyTitle')}
            hint={t('newYear.emptyHint')}
            action={{ label: t('list.create'), onPress: () => replace('ClassForm') }}
          />
        ) : (
          <Skeleton rowCount={4} />
        )}
      </Screen>
    );
  }

  const nextYear = shiftSchoolYearName(endingYear, 1);
  const promotions = classes
    .filter(({ schoolClass }) => schoolClass.schoolYear === endingYear)
    .map((source): Promotion => {
      const chosenName = nextNames[source.schoolClass.id];
      return {
        source,
        nextName:
          chosenName === undefined ? suggestNextClassName(source.schoolClass.name) : chosenName,
      };
    });

  const startYear = (): Promise<boolean> =>
    save((context) => promotions.flatMap((promotion) => buildPromotion(promotion, context)), {
      undoMessage: t('newYear.started', { year: nextYear }),
      onSaved: () => navigate('Classes'),
    });

  return (
    <Screen
      title={t('setup.NewSchoolYear.title')}
      footer={
        <Button
          label={t('newYear.start', { year: nextYear })}
          disabled={!promotions.every(hasValidName)}
          loading={isSaving}
          onPress={startYear}
        />
      }
    >
      <Notice
        title={t('newYear.title', { endingYear, nextYear })}
        message={t('newYear.message', { endingYear })}
      />
      {promotions.map((promotion) => {
        const { id } = promotion.source.schoolClass;
        return (
          <PromotionCard
            key={id}
            promotion={promotion}
            onChange={(nextName) => setNextNames({ ...nextNames, [id]: nextName })}
          />
        );
      })}
    </Screen>
  );
}

interface PromotionCardProps {
  promotion: Promotion;
  onChange: (nextName: Promotion['nextName']) => void;
}

function PromotionCard({ promotion, onChange }: PromotionCardProps): ReactElement {
  const { t } = useTranslation('classes');
  const { source, nextName } = promotion;
  const name = formatClassName(source.schoolClass);
  return (
    <Card>
      <Text variant="bodyStrong">{name}</Text>
      <ChoiceChips
        label={name}
        hideLabel
        options={[
          { value: true, label: t('newYear.continues') },
          { value: false, label: t('newYear.ends') },
        ]}
        value={nextName !== null}
        onChange={(continues) =>
          onChange(continues ? suggestNextClassName(source.schoolClass.name) : null)
        }
      />
      {nextName !== null && (
        <TextField
          label={t('newYear.nextName', { name })}
          value={nextName}
          error={
            hasValidName(promotion)
              ? null
              : t('form.nameInvalid', { maxLength: MAX_CLASS_NAME_LENGTH })
          }
          autoCapitalize="none"
          onChangeText={onChange}
        />
      )}
    </Card>
  );
}
