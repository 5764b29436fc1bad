import { StyleSheet, View } from 'react-native';

import { limits } from '../../api/limits';
import { BedGrid } from '../../components/BedGrid';
import { AppText, ChipRow, IconButton, TextField } from '../../components/ui';
import {
  BED_PATTERNS,
  createBedLabels,
  findBedPattern,
  getBedLabelErrors,
  type BedPattern,
} from '../../domain/bedLabels';
import { useTranslation } from '../../locales';
import { spacing } from '../../theme';
import { BedLabelInput } from './BedLabelTile';
import { getDraftLabels, type BedsDraft } from './roomFields';

const EXAMPLE_LABEL_COUNTS: Record<BedPattern, number> = {
  numbers: 3,
  letteredBunks: 3,
  topAndBottom: 2,
};

type Props = {
  value: BedsDraft;
  onChange: (draft: BedsDraft) => void;
  errors?: Partial<Record<keyof BedsDraft, { message?: string }>>;
  /** The labels of the beds that the room has. They fix the pattern, so none is offered. */
  existingLabels?: string[];
};

/** A bed count, a label pattern, and a preview of the beds whose labels can be edited. */
export function BedsField({ value, onChange, errors, existingLabels = [] }: Props) {
  const { t } = useTranslation();
  const labels = getDraftLabels(value);
  const labelErrors = getBedLabelErrors(labels, existingLabels);
  const setCount = (count: string | number) => onChange({ ...value, count: String(count) });

  function setPattern(pattern: BedPattern | null) {
    if (pattern) onChange({ ...value, labels: createBedLabels(t, pattern, limits.bedsPerRoom) });
  }

  function setLabel(index: number, text: string) {
    onChange({
      ...value,
      labels: value.labels.map((label, labelIndex) => (labelIndex === index ? text : label)),
    });
  }

  return (
    <>
      <TextField
        label={t('building.beds.count')}
        value={value.count}
        error={errors?.count?.message}
        inputMode="numeric"
        maxLength={3}
        selectTextOnFocus
        onChangeText={(text) => setCount(text.replace(/\D/g, ''))}
        trailing={
          <>
            <IconButton
              variant="plain"
              color="primary"
              icon="remove"
              label={t('building.beds.fewer')}
              disabled={labels.length <= 1}
              onPress={() => setCount(labels.length - 1)}
            />
            <IconButton
              variant="plain"
              color="primary"
              icon="add"
              label={t('building.beds.more')}
              disabled={labels.length >= limits.bedsPerRoom}
              onPress={() => setCount(labels.length + 1)}
            />
          </>
        }
      />
      <View style={styles.labels}>
        <View>
          <AppText variant="label">{t('building.beds.labels')}</AppText>
          <AppText
            variant="secondary"
            color={errors?.labels ? 'danger' : 'textSecondary'}
            role={errors?.labels && 'alert'}
          >
            {errors?.labels?.message ?? t('building.beds.labelsHint')}
          </AppText>
        </View>
        {existingLabels.length === 0 && labels.length > 1 && (
          <ChipRow
            layout="wrap"
            options={BED_PATTERNS.map((pattern) => ({
              value: pattern,
              label: createBedLabels(t, pattern, EXAMPLE_LABEL_COUNTS[pattern]).join(', '),
            }))}
            value={findBedPattern(t, labels)}
            onChange={setPattern}
          />
        )}
        <BedGrid
          beds={labels.map((label, index) => ({ id: String(index), label, index }))}
          renderBed={({ label, index }) => (
            <BedLabelInput
              label={label}
              accessibilityLabel={t('building.beds.labelOfBed', { number: index + 1 })}
              hasError={Boolean(labelErrors[index])}
              onChangeText={(text) => setLabel(index, text)}
            />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  labels: { gap: spacing.sm },
});
