import { useReducer, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useOpenSheet } from '@/contexts/sheets';
import { clamp } from '@/domain/numbers';
import {
  INITIAL_MARKING_STATE,
  type MarkingAction,
  type MarkingState,
  reduceMarking,
} from '@/domain/quoteScan/marking';
import { MAX_ZOOM } from '@/domain/quoteScan/viewport';
import type { ScannedPage } from '@/services/quoteScan/quoteScanService';
import { GUTTER } from '@/theme/metrics';
import { ButtonRow } from '../ui/ButtonRow';
import { useConfirmation } from '../ui/ConfirmationSheet';
import { PushButton } from '../ui/PushButton';
import { RoundButton } from '../ui/RoundButton';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextButton } from '../ui/TextButton';
import { EditQuoteSheet } from './EditQuoteSheet';
import { MarkedQuoteCard } from './MarkedQuoteCard';
import { MarkingCanvas } from './MarkingCanvas';
import { MarkingHint } from './MarkingHint';
import { RemainingCountText } from './RemainingCountText';
import { usePhotoViewport } from './usePhotoViewport';
import { useSaveQuotes } from './useSaveQuotes';
import { WordPickerSheet } from './WordPickerSheet';

const MARKING_TOOLS = ['highlight', 'circle'] as const;
const ZOOM_STEP = 1.5;
const MIN_CANVAS_HEIGHT = 240;
/** The height of the header, the toolbar, one quote and the footer. */
const CONTROLS_HEIGHT = 414;

interface MarkStepProps {
  bookId: string;
  page: ScannedPage;
  onChangePhoto(): void;
}

export function MarkStep({ bookId, page: { photo, layout }, onChangePhoto }: MarkStepProps) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const confirm = useConfirmation();
  const frame = useSafeAreaFrame();
  const viewport = usePhotoViewport(photo);
  const [markingTool, setMarkingTool] = useState<(typeof MARKING_TOOLS)[number]>('highlight');
  const [isMoving, setIsMoving] = useState(false);
  const [marking, dispatch] = useReducer(
    (state: MarkingState, action: MarkingAction) => reduceMarking(layout, state, action),
    INITIAL_MARKING_STATE,
  );
  const { quotes, openQuoteId, anchorIndex } = marking;
  const save = useSaveQuotes({ bookId, photo, quotes, dispatch });
  const { zoom } = viewport.transform;
  if (isMoving && zoom === 1) setIsMoving(false);
  const tool = isMoving ? 'move' : markingTool;
  // Independent of the quotes below, so that the photo never moves under the finger.
  const canvasHeight = clamp(
    ((frame.width - 2 * GUTTER) * photo.height) / photo.width,
    MIN_CANVAS_HEIGHT,
    Math.max(MIN_CANVAS_HEIGHT, frame.height - CONTROLS_HEIGHT),
  );

  async function changePhoto() {
    const isConfirmed =
      quotes.length === 0 ||
      (await confirm({
        title: t('quoteScan.changePhotoTitle'),
        message: t('quoteScan.changePhotoMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('quoteScan.keepMarking'),
        isDestructive: true,
      }));
    if (isConfirmed) onChangePhoto();
  }

  return (
    <Screen
      title={t('quoteScan.title')}
      exit="close"
      contentStyle={styles.content}
      actions={
        <RoundButton
          icon="arrow-undo-outline"
          label={t('common.undo')}
          disabled={!marking.previous && anchorIndex === null}
          onPress={() => dispatch({ type: 'undo' })}
        />
      }
      footer={
        <>
          <RemainingCountText />
          <ButtonRow>
            <PushButton
              variant="secondary"
              label={t('quoteScan.markAnother')}
              disabled={openQuoteId === null}
              onPress={() => dispatch({ type: 'closeQuote' })}
            />
            <PushButton
              label={t('quoteScan.save', { count: quotes.length })}
              disabled={quotes.length === 0}
              isBusy={save.isPending}
              onPress={save.run}
            />
          </ButtonRow>
        </>
      }
    >
      <View style={{ height: canvasHeight }}>
        <MarkingCanvas {...{ photo, layout, marking, tool, viewport, dispatch }} />
        {zoom > 1 && (
          <RoundButton
            role="switch"
            aria-checked={isMoving}
            icon="move"
            label={t('quoteScan.tools.move')}
            isPrimary={isMoving}
            onPress={() => setIsMoving(!isMoving)}
            style={styles.moveButton}
          />
        )}
      </View>
      <View style={styles.toolbar}>
        <View style={styles.tools}>
          <SegmentedControl
            label={t('quoteScan.tool')}
            options={MARKING_TOOLS}
            value={tool}
            getOptionLabel={(option) => t(`quoteScan.tools.${option}`)}
            onChange={(option) => {
              setIsMoving(false);
              if (option !== 'move') setMarkingTool(option);
            }}
          />
        </View>
        <RoundButton
          icon="remove"
          label={t('quoteScan.zoomOut')}
          disabled={zoom === 1}
          onPress={() => viewport.multiplyZoom(1 / ZOOM_STEP)}
        />
        <RoundButton
          icon="add"
          label={t('quoteScan.zoomIn')}
          disabled={zoom === MAX_ZOOM}
          onPress={() => viewport.multiplyZoom(ZOOM_STEP)}
        />
      </View>
      {(openQuoteId === null || anchorIndex !== null || isMoving) && (
        <MarkingHint
          message={
            anchorIndex === null || isMoving
              ? t(`quoteScan.hints.${tool}`)
              : t('quoteScan.hints.lastWord', { word: layout.words[anchorIndex]?.text })
          }
        >
          <TextButton
            label={t('quoteScan.picker.open')}
            onPress={() => openSheet(<WordPickerSheet layout={layout} dispatch={dispatch} />)}
          />
          <TextButton label={t('quoteScan.changePhoto')} onPress={changePhoto} />
        </MarkingHint>
      )}
      {[...quotes].reverse().map((quote) => (
        <MarkedQuoteCard
          key={quote.id}
          quote={quote}
          isOpen={quote.id === openQuoteId}
          onPress={() => openSheet(<EditQuoteSheet quote={quote} dispatch={dispatch} />)}
        />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  moveButton: { position: 'absolute', right: 8, bottom: 8 },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  tools: { flex: 1 },
});
