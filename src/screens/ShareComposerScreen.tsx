import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SHARE_ASPECT_RATIO, ShareImage } from '@/components/share/ShareImage';
import { useImageExport } from '@/components/share/useImageExport';
import { YearButton } from '@/components/stats/YearButton';
import { MessageView } from '@/components/ui/MessageView';
import { PushButton } from '@/components/ui/PushButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { useAppTheme } from '@/contexts/theme';
import { SHARE_LAYOUTS, type ShareLayout } from '@/domain/share/shareImage';
import { useShareContentQuery } from '@/hooks/queries/statsQueries';
import type { ScreenProps } from '@/navigation/routes';
import { radii } from '@/theme/metrics';

const APPEARANCES = ['light', 'dark'] as const;

export function ShareComposerScreen({ route }: ScreenProps<'ShareComposer'>) {
  const { t } = useTranslation();
  const { isDark } = useAppTheme();
  const [year, setYear] = useState(route.params.year);
  const [layout, setLayout] = useState<ShareLayout>('shelf');
  const [appearance, setAppearance] = useState(APPEARANCES[isDark ? 1 : 0]);
  const [previewWidth, setPreviewWidth] = useState(0);
  const contentQuery = useShareContentQuery(year);
  const { shareImage, isPending, captureView } = useImageExport();
  const image = contentQuery.data?.books.length
    ? { content: contentQuery.data, layout, appearance }
    : null;

  return (
    <Screen
      title={t('stats.share.title')}
      exit="close"
      background={captureView}
      footer={
        <PushButton
          label={t('stats.share.submit')}
          icon="share-outline"
          disabled={!image || contentQuery.isPlaceholderData}
          isBusy={isPending}
          onPress={() => image && shareImage(image)}
        />
      }
    >
      <SegmentedControl<ShareLayout>
        label={t('stats.share.layout')}
        options={SHARE_LAYOUTS}
        value={layout}
        getOptionLabel={(option) => t(`stats.share.layouts.${option}`)}
        onChange={setLayout}
      />
      <View
        onLayout={({ nativeEvent: { layout: size } }) =>
          setPreviewWidth(Math.min(size.width, size.height * SHARE_ASPECT_RATIO))
        }
        style={styles.previewArea}
      >
        <QueryView
          query={contentQuery}
          skeleton={<SkeletonBlock height={previewWidth / SHARE_ASPECT_RATIO} />}
        >
          {(content) =>
            image ? (
              previewWidth > 0 && (
                <View style={styles.preview}>
                  <ShareImage {...image} width={previewWidth} />
                </View>
              )
            ) : (
              <MessageView
                icon="images-outline"
                title={t('stats.share.emptyTitle', { year: content.year })}
                message={t('stats.share.emptyMessage')}
              />
            )
          }
        </QueryView>
      </View>
      <View style={styles.options}>
        <YearButton year={year} onChange={setYear} />
        <View style={styles.appearance}>
          <SegmentedControl<typeof appearance>
            label={t('stats.share.appearance')}
            options={APPEARANCES}
            value={appearance}
            getOptionLabel={(option) => t(`stats.share.appearances.${option}`)}
            onChange={setAppearance}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  previewArea: { flexGrow: 1, minHeight: 240, justifyContent: 'center' },
  preview: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radii.medium,
    overflow: 'hidden',
  },
  options: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
  appearance: { flex: 1, maxWidth: 190 },
});
