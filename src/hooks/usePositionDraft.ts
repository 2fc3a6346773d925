import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clamp } from '@/domain/numbers';
import {
  createPositionDraft,
  parsePositionDraft,
  type PositionDraft,
  toPercent,
} from '@/domain/progress/positionDraft';
import { isInRange, type PositionRange } from '@/domain/progress/readLog';
import type { Read } from '@/domain/reads/read';
import { formatMinutes, formatNumber } from '@/i18n/format';
import { playStepHaptic } from './haptics';

interface DraftState extends PositionDraft {
  /** Survives a switch of unit, which rounding to a percent would otherwise move. */
  exactPosition?: number;
}

/** Holds the position that the reader is entering for `read`, and validates it against `range`. */
export function usePositionDraft(read: Read, range: PositionRange, initialPosition: number) {
  const { t } = useTranslation();
  const createState = (unit: PositionDraft['unit'], exactPosition: number): DraftState => ({
    ...createPositionDraft(unit, exactPosition, read.length),
    exactPosition,
  });
  const [selectedUnit, setSelectedUnit] = useState<PositionDraft['unit']>(
    read.format === 'audio' ? 'time' : 'page',
  );
  const [editedDraft, setEditedDraft] = useState<DraftState | null>(null);
  // Until it is edited, the draft follows `initialPosition`, which moves with the chosen date.
  const draft = editedDraft ?? createState(selectedUnit, initialPosition);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const position = draft.exactPosition ?? parsePositionDraft(draft, read.length, range);
  const validPosition = position !== null && isInRange(position, range) ? position : null;
  const nearestPosition = clamp(position ?? range.min, range.min, range.max);
  // More digits can fix a value that is too low, but never one that is too high.
  const isErrorShown = validPosition === null && (isSubmitted || (position ?? 0) > range.max);
  const formatBound = {
    page: (bound: number) => formatNumber(bound),
    percent: (bound: number) => formatNumber(toPercent(bound, read.length ?? 1)),
    time: formatMinutes,
  }[draft.unit];

  return {
    read,
    range,
    draft,
    nearestPosition,
    isChanged: position !== initialPosition,
    isPastLength: read.length !== null && (position ?? 0) > read.length && draft.unit !== 'percent',
    errorMessage: isErrorShown
      ? t(`progress.rangeErrors.${draft.unit}`, {
          min: formatBound(range.min),
          max: formatBound(range.max),
        })
      : null,
    changeText: (changes: Partial<PositionDraft>) =>
      setEditedDraft({ ...draft, ...changes, exactPosition: undefined }),
    changeUnit(unit: PositionDraft['unit']) {
      setSelectedUnit(unit);
      if (editedDraft) setEditedDraft(createState(unit, nearestPosition));
    },
    stepPosition(direction: 1 | -1) {
      const step = draft.unit === 'percent' ? Math.ceil((read.length ?? 1) / 100) : 1;
      playStepHaptic();
      setEditedDraft(
        createState(draft.unit, clamp(nearestPosition + direction * step, range.min, range.max)),
      );
    },
    /** Returns the position, or null after showing why it is invalid. */
    submitPosition(): number | null {
      setIsSubmitted(true);
      return validPosition;
    },
  };
}
