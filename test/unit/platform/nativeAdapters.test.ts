import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { BILLING_ERROR_CODES, BillingError } from '@/platform/billing';
import { CLOUD_STORAGE_ERROR_CODES } from '@/platform/cloudStorage';
import { createErrorConverter } from '@/platform/native/errorConverter';
import { selectPlanPrices } from '@/platform/native/storeProducts';
import { ON_DEVICE_AI_ERROR_CODES } from '@/platform/onDeviceAi';
import { SPEECH_ERROR_CODES } from '@/platform/speech';
import { TEXT_RECOGNITION_ERROR_CODES } from '@/platform/textRecognition';

describe('native errors', () => {
  test.each([
    ['storeUnreachable', 'storeUnreachable'],
    ['ERR_UNEXPECTED', 'failed'],
    [undefined, 'failed'],
  ])('native code %s becomes %s', async (nativeCode, expectedCode) => {
    const nativeError = Object.assign(new Error('Native message'), { code: nativeCode });
    const result = Promise.reject(nativeError).catch(
      createErrorConverter(BillingError, BILLING_ERROR_CODES),
    );

    await expect(result).rejects.toBeInstanceOf(BillingError);
    await expect(result).rejects.toMatchObject({
      code: expectedCode,
      message: 'Native message',
      cause: nativeError,
    });
  });

  test.each([
    ['billing', BILLING_ERROR_CODES],
    ['cloud-storage', CLOUD_STORAGE_ERROR_CODES],
    ['on-device-ai', ON_DEVICE_AI_ERROR_CODES],
    ['speech', SPEECH_ERROR_CODES],
    ['text-recognition', TEXT_RECOGNITION_ERROR_CODES],
  ])('modules/%s throws only codes that its interface declares', (moduleName, declaredCodes) => {
    const directory = join('modules', moduleName);
    for (const extension of ['.swift', '.kt']) {
      const thrownCodes = readdirSync(directory, { recursive: true, encoding: 'utf8' })
        .filter((path) => path.endsWith(extension))
        .map((path) => readFileSync(join(directory, path), 'utf8'))
        .flatMap((source) => [...source.matchAll(/(?:(?:Coded|make)Exception\(|code:)\s*"(\w+)"/g)])
        .map((match) => match[1]);

      expect(thrownCodes).not.toEqual([]);
      expect(declaredCodes).toEqual(expect.arrayContaining(thrownCodes));
    }
  });
});

describe.each([
  {
    store: 'appStore',
    monthly: { productId: 'app.hushleaf.pro.monthly', basePlanId: null },
    yearly: { productId: 'app.hushleaf.pro.yearly', basePlanId: null },
  },
  {
    store: 'googlePlay',
    monthly: { productId: 'app.hushleaf.pro', basePlanId: 'monthly' },
    yearly: { productId: 'app.hushleaf.pro', basePlanId: 'yearly' },
  },
])('selectPlanPrices for $store', ({ store, monthly, yearly }) => {
  const trial = { unit: 'week', count: 1 };
  const monthlyPrice = { displayPrice: '£2.99', amount: 2.99, currencyCode: 'GBP' };
  const yearlyPrice = { displayPrice: '£19.99', amount: 19.99, currencyCode: 'GBP' };
  const monthlyProduct = { ...monthly, ...monthlyPrice, trial };
  const yearlyProduct = { ...yearly, ...yearlyPrice, trial };

  test('lists monthly first, with the only trial', () => {
    expect(selectPlanPrices(store, [yearlyProduct, monthlyProduct])).toEqual([
      { plan: 'monthly', ...monthlyPrice, trial },
      { plan: 'yearly', ...yearlyPrice, trial: null },
    ]);
  });

  test('throws productUnavailable when a plan is missing', () => {
    expect(() => selectPlanPrices(store, [monthlyProduct])).toThrow(
      expect.objectContaining({ code: 'productUnavailable' }),
    );
  });
});
