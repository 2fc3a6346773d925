import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/services';
import { useCurrentSheet } from '@/contexts/sheets';
import { parseWholeNumber } from '@/domain/numbers';
import { isValidTarget, MAX_GOAL_BOOKS } from '@/domain/stats/goal';
import { useAction } from '@/hooks/useAction';
import { Chip } from '../ui/Chip';
import { useSheetDiscardGuard } from '../ui/discardGuards';
import { FormField } from '../ui/FormField';
import { PushButton } from '../ui/PushButton';
import { Sheet } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';

const PRESETS = [
  ['monthly', 12],
  ['twiceMonthly', 24],
  ['weekly', 52],
] as const;

const parseTarget = (text: string) => parseWholeNumber(text) ?? NaN;

export function GoalSheet({ year, targetBooks }: { year: number; targetBooks: number | null }) {
  const { t } = useTranslation();
  const { stats } = useServices();
  const { closeSheet } = useCurrentSheet();
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { target: String(targetBooks ?? '') },
  });
  const requestClose = useSheetDiscardGuard(formState.isDirty);
  const save = useAction(
    handleSubmit(async ({ target }) => {
      await stats.setGoal({ year, targetBooks: parseTarget(target) });
      closeSheet();
    }),
  );
  const remove = useAction(async () => {
    await stats.removeGoal(year);
    closeSheet();
  });

  return (
    <Sheet
      title={t('stats.goal.sheetTitle', { year })}
      subtitle={t('stats.goal.sheetHint')}
      onRequestClose={requestClose}
    >
      <FormField
        control={control}
        name="target"
        rules={{
          validate: (text) =>
            isValidTarget(parseTarget(text)) || t('errors.goalOutOfRange', { max: MAX_GOAL_BOOKS }),
        }}
        label={t('stats.goal.field')}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={() => save.run()}
      />
      <View style={styles.presets}>
        {PRESETS.map(([name, count]) => (
          <Chip
            key={name}
            label={t(`stats.goal.presets.${name}`)}
            onPress={() =>
              setValue('target', String(count), { shouldDirty: true, shouldValidate: true })
            }
          />
        ))}
      </View>
      <PushButton label={t('stats.goal.save')} onPress={save.run} />
      {targetBooks !== null && (
        <TextButton label={t('stats.goal.remove')} color="errorText" onPress={remove.run} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
