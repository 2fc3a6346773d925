import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bookColors } from '@/theme/bookColors';
import { GUTTER } from '@/theme/metrics';
import { ShelfBoard } from '../books/ShelfBoard';
import { SpineShape } from '../books/Spine';
import { BackgroundPlate } from '../pro/BackgroundPlate';
import { MessageView } from '../ui/MessageView';
import { PushButton } from '../ui/PushButton';
import { TextButton } from '../ui/TextButton';
import { SpineOutline } from './SpineOutline';

const SPINES = [
  { width: 34, height: 112, ornamentSeed: 2, color: bookColors.blankSpines[0] },
  { width: 40, height: 132, ornamentSeed: 0, color: bookColors.blankSpines[1] },
  { width: 30, height: 104, ornamentSeed: 3, color: bookColors.blankSpines[2] },
];

export function EmptyLibrary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BackgroundPlate style={styles.container}>
      <MessageView
        title={t('library.emptyTitle')}
        message={t('library.emptyMessage')}
        illustration={
          <View aria-hidden style={styles.illustration}>
            <View style={styles.spines}>
              {SPINES.map((spine) => (
                <SpineShape key={spine.color} {...spine} ornamentColor={bookColors.highlight} />
              ))}
              <SpineOutline height={120} />
            </View>
            <ShelfBoard isRounded />
          </View>
        }
      >
        <PushButton
          icon="add"
          label={t('library.addFirstBook')}
          onPress={() => navigation.navigate('AddBook')}
        />
        <TextButton label={t('library.importLink')} onPress={() => navigation.navigate('Import')} />
      </MessageView>
    </BackgroundPlate>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, marginHorizontal: GUTTER },
  illustration: { width: 212, marginBottom: 16 },
  spines: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 5 },
});
