import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { usePositionQuery } from '@/hooks/queries/progressQueries';
import { formatMinutes } from '@/i18n/format';

/** Keeps the line's height while the position loads. */
const NO_BREAK_SPACE = '\u00a0';

export function StartPositionText({
  bookId,
  ...textProps
}: { bookId: string } & ComponentProps<typeof AppText>) {
  const { t } = useTranslation();
  const { data } = usePositionQuery(bookId);

  function getLabel(): string {
    if (!data) return NO_BREAK_SPACE;
    if (data.position === 0) return t('sessions.fromStart');
    return data.read.format === 'audio'
      ? t('sessions.fromTime', { time: formatMinutes(data.position) })
      : t('sessions.fromPage', { page: data.position });
  }

  return <AppText {...textProps}>{getLabel()}</AppText>;
}
