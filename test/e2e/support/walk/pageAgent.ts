/** Runs in the page, and defines `globalThis.walkAgent`, which finds, chooses and operates controls. */
export function defineWalkAgent() {
  // `role=link` is left out, because it opens an external site. The tabs are anchors.
  const CONTROL_SELECTOR = `button, input, textarea, select, a[href^="/"],
    [role=button], [role=radio], [role=switch], [role=checkbox], [role=slider], [role=img]`;
  const MAX_GROUP_WEIGHT = 4;
  /** Labels of the controls that lead towards Library, best first. */
  const EXIT_PATTERNS = [
    /^(Discard|Back to Hushleaf|Don’t allow)/,
    /^Close sheet$/,
    /^(Skip|No, thanks|Go to my library|Continue without restoring)$/,
    /^(Back|Close|Minimise|Library)$/,
    /^(Cancel|Done)$/,
  ];

  const getLabel = (element) =>
    (element.ariaLabel ?? (element.labels?.[0] ?? element).textContent)
      .replace(/\p{Private_Use}/gu, '')
      .trim()
      .slice(0, 50);
  const getExitRank = (element) =>
    EXIT_PATTERNS.findIndex((pattern) => pattern.test(getLabel(element)));
  const findVisible = (root, selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) =>
        !element.closest('[aria-hidden=true], [aria-disabled=true], :disabled') &&
        element.checkVisibility({ visibilityProperty: true }),
    );

  function findTopLayer() {
    const phone = document.querySelector('[data-testid=phone]');
    return findVisible(phone, '[role=dialog]').at(-1) ?? phone;
  }

  /** Maps `text` to (0, 1), so that one control's presence does not alter the draw of another. */
  function hashToFraction(text) {
    let hash = 0;
    for (const character of text) {
      hash = Math.imul(hash ^ character.codePointAt(0), 0x5bd1e995);
      hash ^= hash >>> 15;
    }
    return ((hash >>> 0) + 0.5) / 2 ** 32;
  }

  /** Favours what leads deeper into a flow: switches, primary buttons and the app picker's Done. */
  const getBonus = (element, useCount = 0) =>
    element.matches('[role=switch], :has(> [style*=linear-gradient]), header > :last-child')
      ? 4 / (1 + useCount)
      : 0;

  /**
   * Draws a control, preferring little-used ones. Controls that look alike form a group, which
   * weighs at most as much as `MAX_GROUP_WEIGHT` controls, so that long lists do not dominate.
   */
  function chooseControl(elements, { seed, scope, useCounts, exitWeight }) {
    const getKey = (element) => `${scope}: ${getLabel(element).replace(/\d+/g, '#')}`;
    const getNovelty = (element) => 1 / (1 + (useCounts[getKey(element)] ?? 0)) ** 2;
    const groups = Map.groupBy(elements, (element) =>
      getExitRank(element) < 0 ? `${scope} ${element.role} ${element.className}` : `${scope} exit`,
    );
    const candidates = [...groups].flatMap(([groupKey, members]) => {
      const size = Math.min(members.length, MAX_GROUP_WEIGHT);
      const groupWeight = size / (1 + (useCounts[groupKey] ?? 0) / size);
      const totalNovelty = members.reduce((total, element) => total + getNovelty(element), 0);
      return members.map((element) => {
        const share =
          ((getExitRank(element) < 0 ? 1 : exitWeight) * getNovelty(element)) / totalNovelty;
        const key = getKey(element);
        const score =
          Math.log(hashToFraction(`${key} ${seed}`)) /
          (groupWeight * share + getBonus(element, useCounts[key]));
        return { element, key, groupKey, score };
      });
    });
    return candidates.sort((first, second) => second.score - first.score)[0];
  }

  function setValue(element, value) {
    // The prototype's setter bypasses React's value tracking, as typing does.
    Reflect.set(Object.getPrototypeOf(element), 'value', value, element);
    element.dispatchEvent(new Event(element.options ? 'change' : 'input', { bubbles: true }));
    return { value: value.slice(0, 30) };
  }

  function getBounds(element) {
    element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
    return element.getBoundingClientRect().toJSON();
  }

  /** Returns `bounds` for an element that needs a pointer gesture. */
  async function operateControl(element, { seed, texts, isRepeated }) {
    const pickValue = (values) => values[Math.floor(hashToFraction(seed) * values.length)];
    if (element.matches('[role=slider], [role=img]')) return { bounds: getBounds(element) };
    if (element.matches('select')) return setValue(element, pickValue(element.options).value);
    if (element.matches('textarea, input:not([type=checkbox])')) {
      const isNumeric = ['numeric', 'decimal'].includes(element.inputMode);
      const text = pickValue(
        texts[element.type === 'date' ? 'date' : isNumeric ? 'number' : 'any'],
      );
      element.focus();
      const value = element.maxLength < 0 ? text : text.slice(0, element.maxLength);
      return { ...setValue(element, value), isText: true };
    }
    getBounds(element);
    element.click();
    if (isRepeated) {
      await new Promise(requestAnimationFrame);
      if (findVisible(findTopLayer(), CONTROL_SELECTOR).includes(element)) element.click();
    }
    return {};
  }

  const seenUndoButtons = new WeakSet();
  /** A toast expires in real time, so its button is offered for one step only. */
  const isOffered = (element) =>
    getLabel(element) !== 'Undo' || (!seenUndoButtons.has(element) && seenUndoButtons.add(element));

  globalThis.walkAgent = {
    /** Operates one control of the top layer or, with `excludedLabels`, of the simulator panel. */
    async operateRandomControl({ excludedLabels, ...options }) {
      const layer = excludedLabels ? document.querySelector('aside') : findTopLayer();
      const elements = findVisible(layer, CONTROL_SELECTOR).filter(
        (element) =>
          !element.matches('[aria-selected=true], [role=radio][aria-checked=true]') &&
          isOffered(element) &&
          !excludedLabels?.includes(getLabel(element)),
      );
      const sheetOptions = { scope: `${options.scope} sheet`, exitWeight: 0.5 };
      const control = chooseControl(elements, {
        ...options,
        ...(layer.role === 'dialog' && sheetOptions),
      });
      if (!control) return undefined;
      const { element, key, groupKey } = control;
      return { key, groupKey, ...(await operateControl(element, options)) };
    },

    findExit() {
      const layer = findTopLayer();
      const [element] = findVisible(layer, CONTROL_SELECTOR)
        .filter((control) => getExitRank(control) >= 0)
        .sort((first, second) => getExitRank(first) - getExitRank(second));
      if (!element) return undefined;
      const isAtLibrary = element.matches('a[aria-selected=true]');
      return { label: getLabel(element), bounds: getBounds(element), isAtLibrary };
    },

    hasExit: () =>
      findVisible(findTopLayer(), CONTROL_SELECTOR).some((control) => getExitRank(control) >= 0),
  };
}
