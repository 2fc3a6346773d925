import { common, commonErrors } from '@/i18n/en/common';

const FAULT_PATTERN = [
  common.crashTitle,
  commonErrors.unexpected,
  String.raw`undefined|NaN|Infinity|Invalid Date|\[object |\{\{`,
].join('|');

/** Logs a console error, which fails the test, whenever the app shows text that reveals a fault. */
export function installFaultDetector(page) {
  return page.addInitScript((source) => {
    const pattern = new RegExp(`.{0,60}(${source}).{0,60}`);
    new MutationObserver((mutations) => {
      for (const { type, target, addedNodes } of mutations) {
        for (const node of type === 'childList' ? addedNodes : [target]) {
          const isInApp = node.parentElement?.closest('[data-testid=app]');
          const match = isInApp && pattern.exec(node.textContent);
          if (match) console.error(`The app shows "${match[0]}"`);
        }
      }
    }).observe(document, { subtree: true, childList: true, characterData: true });
  }, FAULT_PATTERN);
}
