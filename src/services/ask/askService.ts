import {
  type AnswerUsage,
  buildAnswerPrompt,
  type CitedAnswer,
  MAX_QUESTION_LENGTH,
  parseCitedAnswer,
} from '@hushleaf/contract/answers';
import { hasProAccess } from '@/db/repositories/entitlementRepository';
import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import { AppError, type AppErrorCode, hasErrorCode } from '@/domain/appError';
import { cloudUsageSetting, getCurrentUsage, toUsageCounter } from '@/domain/ask/cloudUsage';
import { parseQuestion } from '@/domain/ask/question';
import {
  estimateTokenCount,
  fitTokenBudget,
  type SelectedNote,
  toAnswerRequest,
} from '@/domain/ask/selectedNotes';
import { appSettings } from '@/domain/settings';
import { ON_DEVICE_AI_MAX_INPUT_TOKENS, OnDeviceAiError } from '@/platform/onDeviceAi';
import type { Dependencies } from '../serviceContext';
import { type NoteSelectionRequest, selectNotes } from './selectNotes';

const ON_DEVICE_ERROR_CODES: Partial<Record<OnDeviceAiError['code'], AppErrorCode>> = {
  busy: 'onDeviceAiBusy',
  refused: 'onDeviceAiRefused',
  unsupportedLanguage: 'onDeviceAiLanguage',
};

export interface Answer {
  provider: 'onDevice' | 'cloud';
  /** Plain text in which the marker `[n]` refers to `sources[n - 1]`. */
  text: string;
  sources: SelectedNote[];
}

export interface QuestionRequest extends NoteSelectionRequest {
  /** Uses cloud AI even if on-device AI is available. */
  prefersCloud?: boolean;
}

/** Shows `notes` to the reader and resolves to those that may be sent; none cancels the question. */
type RequestConsent = (notes: SelectedNote[]) => Promise<SelectedNote[]>;

export function createAskService({
  analytics,
  api,
  clock,
  database,
  onDeviceAi,
}: Dependencies<'analytics' | 'api' | 'clock' | 'database' | 'onDeviceAi'>) {
  const getCloudUsage = () =>
    database.read(async (executor) =>
      getCurrentUsage(
        await readSetting(executor, cloudUsageSetting),
        await hasProAccess(executor),
        clock.now(),
      ),
    );

  const storeUsage = (usage: AnswerUsage) =>
    database.write(
      (executor) => writeSetting(executor, cloudUsageSetting, toUsageCounter(usage)),
      'ask',
    );

  const isCloudEnabled = () =>
    database.read((executor) => readSetting(executor, appSettings.cloudAiEnabled));

  async function refreshCloudUsage(): Promise<void> {
    if (await isCloudEnabled()) await storeUsage(await api.getAnswerUsage());
  }

  async function assertCloudAllowed(): Promise<void> {
    if (!(await isCloudEnabled())) throw new AppError('cloudAiOff');
    if ((await getCloudUsage()).remaining === 0) throw new AppError('monthlyLimitReached');
  }

  function completeAnswer(
    provider: Answer['provider'],
    cited: CitedAnswer,
    notes: SelectedNote[],
  ): Answer {
    analytics.trackEvent({ name: 'questionAnswered', provider });
    const sources = cited.citedNoteIds.flatMap((index) => notes[Number(index)] ?? []);
    return { provider, text: cited.answer, sources: sources.length > 0 ? sources : notes };
  }

  async function answerOnDevice(
    question: string,
    selected: SelectedNote[],
    isRetry = false,
  ): Promise<Answer> {
    const maxTokenCount = isRetry
      ? estimateTokenCount(question, selected) / 2
      : ON_DEVICE_AI_MAX_INPUT_TOKENS;
    const notes = fitTokenBudget(parseQuestion(question), selected, maxTokenCount);
    const request = toAnswerRequest(question, notes);
    try {
      const text = await onDeviceAi.generateText(buildAnswerPrompt(request));
      return completeAnswer('onDevice', parseCitedAnswer(text, request.notes), notes);
    } catch (cause) {
      const code = cause instanceof OnDeviceAiError ? cause.code : 'failed';
      if (code === 'contextExceeded' && !isRetry) return answerOnDevice(question, notes, true);
      throw new AppError(ON_DEVICE_ERROR_CODES[code] ?? 'onDeviceAiFailed', {}, { cause });
    }
  }

  async function answerInCloud(question: string, notes: SelectedNote[]): Promise<Answer> {
    await assertCloudAllowed();
    // A failure to update the local count must hide neither the answer nor the refusal.
    try {
      const response = await api.requestAnswer(toAnswerRequest(question, notes));
      await storeUsage(response.usage).catch(() => undefined);
      return completeAnswer('cloud', response, notes);
    } catch (error) {
      if (hasErrorCode(error, 'monthlyLimitReached'))
        await refreshCloudUsage().catch(() => undefined);
      throw hasErrorCode(error, 'notConfigured') ? new AppError('cloudAiUnavailable') : error;
    }
  }

  return {
    /** Returns the last known count, with no request. */
    getCloudUsage,
    refreshCloudUsage,
    getOnDeviceAvailability: () => onDeviceAi.getAvailability(),
    downloadModel: () =>
      onDeviceAi
        .downloadModel()
        .catch((cause) => Promise.reject(new AppError('modelDownloadFailed', {}, { cause }))),

    /**
     * Answers on the device if it can, and otherwise in the cloud with the notes that
     * `requestConsent` approves. Resolves to null if the reader cancels.
     * @throws AppError `questionTooLong`, `cloudAiOff`, `monthlyLimitReached`, `noRelevantNotes`,
     * `noTextNotes`, or the code of a model or network failure
     */
    async askQuestion(
      request: QuestionRequest,
      requestConsent: RequestConsent,
    ): Promise<Answer | null> {
      const { question } = request;
      if (question.length > MAX_QUESTION_LENGTH) {
        throw new AppError('questionTooLong', { maxLength: MAX_QUESTION_LENGTH });
      }
      const isOnDevice =
        !request.prefersCloud && (await onDeviceAi.getAvailability()) === 'available';
      if (!isOnDevice) await assertCloudAllowed();

      const notes = await database.read((executor) => selectNotes(executor, request));
      if (notes.length === 0) {
        const hasTopic = !request.isOverview && parseQuestion(question).topicTerms.length > 0;
        throw new AppError(hasTopic ? 'noRelevantNotes' : 'noTextNotes');
      }
      if (isOnDevice) return answerOnDevice(question, notes);
      const approvedNotes = await requestConsent(notes);
      return approvedNotes.length > 0 ? answerInCloud(question, approvedNotes) : null;
    },
  };
}
