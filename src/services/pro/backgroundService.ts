import { hasProAccess } from '@/db/repositories/entitlementRepository';
import { listPreviewBooks } from '@/db/repositories/backgroundPreviewRepository';
import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import { AppError } from '@/domain/appError';
import { type Background, BACKGROUND_PICTURES } from '@/domain/pro/background';
import { appSettings } from '@/domain/settings';
import { MEDIA_DIRECTORY } from '../mediaService';
import type { Dependencies } from '../serviceContext';

const MAX_PHOTO_SIZE = 2_400;

const isPhotoPath = (value: string | null): value is string =>
  value?.startsWith(`${MEDIA_DIRECTORY}/`) ?? false;

export function createBackgroundService({ database, media }: Dependencies<'database' | 'media'>) {
  /** Returns the reader's choice, which outlasts a lapsed subscription. */
  async function getChosenBackground(): Promise<Background> {
    const value = await database.read((executor) => readSetting(executor, appSettings.background));
    const picture = BACKGROUND_PICTURES.find((name) => name === value);
    return isPhotoPath(value)
      ? { name: 'photo', uri: media.getUri(value) }
      : { name: picture ?? 'none' };
  }

  async function replaceSetting(value: string | null): Promise<void> {
    const previousValue = await database.write(async (executor) => {
      if (value !== null && !(await hasProAccess(executor))) {
        throw new AppError('backgroundRequiresPro');
      }
      const storedValue = await readSetting(executor, appSettings.background);
      await writeSetting(executor, appSettings.background, value);
      return storedValue;
    });
    if (isPhotoPath(previousValue)) await media.deleteFiles([previousValue]);
  }

  return {
    getChosenBackground,
    listPreviewBooks: () => database.read(listPreviewBooks),

    async saveBackground(background: Background): Promise<void> {
      if (background.name !== 'photo') {
        return replaceSetting(background.name === 'none' ? null : background.name);
      }
      const path = await media.savePhoto(background.uri, MAX_PHOTO_SIZE).catch((cause) => {
        throw new AppError('backgroundPhotoFailed', {}, { cause });
      });
      await media.deleteFileOnFailure(path, () => replaceSetting(path));
    },
  };
}
