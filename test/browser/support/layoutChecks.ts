// These functions run in the page, so they cannot reference anything outside their own bodies.

/** Emulates the phone's font scale, which react-native-web ignores, including each Text's limit. */
export function applyFontScale(fontScale) {
  function findMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    let fiber = element[fiberKey]?.return;
    // The Text component lies between `element` and the next DOM element above it.
    while (fiber && typeof fiber.type !== 'string') {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      fiber = fiber.return;
    }
    return Infinity;
  }

  function scaleNewText() {
    for (const element of document.querySelectorAll(':is([dir=auto], span):not([data-scaled])')) {
      const scale = Math.min(fontScale, findMaxScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }

  new MutationObserver(scaleNewText).observe(document, { childList: true, subtree: true });
}

/** Returns the labels of controls smaller than 44 by 44 points. */
export function findSmallTargets() {
  const selector =
    'input, textarea, [role=button], [role=link], [role=radio], [role=checkbox], [role=tab]';
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => element.offsetWidth < 44 || element.offsetHeight < 44)
    .map((element) => element.ariaLabel ?? element.textContent);
}

/** Returns the texts that a non-scrolling container clips, or that overlap another text. */
export function findBrokenText() {
  function findScrollContainer(element) {
    let container = element;
    while (container.parentElement && !/auto|scroll/.test(getComputedStyle(container).overflow)) {
      container = container.parentElement;
    }
    return container;
  }

  function isClipped(element) {
    if (
      element.scrollWidth > element.clientWidth + 1 &&
      getComputedStyle(element).textOverflow !== 'ellipsis'
    )
      return true;
    const box = element.getBoundingClientRect();
    const scrollContainer = findScrollContainer(element);
    for (
      let parent = element.parentElement;
      scrollContainer.contains(parent);
      parent = parent.parentElement
    ) {
      const bounds = parent.getBoundingClientRect();
      const { overflowX, overflowY } = getComputedStyle(parent);
      if (overflowX === 'hidden' && (box.left < bounds.left - 1 || box.right > bounds.right + 1))
        return true;
      if (overflowY === 'hidden' && (box.top < bounds.top - 1 || box.bottom > bounds.bottom + 1))
        return true;
    }
    return false;
  }

  function areOverlapping(first, second) {
    const a = first.getBoundingClientRect();
    const b = second.getBoundingClientRect();
    const overlapWidth = Math.min(a.right, b.right) - Math.max(a.left, b.left);
    const overlapHeight = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
    return (
      first !== second &&
      overlapWidth > 2 &&
      overlapHeight > 2 &&
      findScrollContainer(first) === findScrollContainer(second)
    );
  }

  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document;
  const texts = [...root.querySelectorAll('[dir=auto]:not(input, textarea)')].filter(
    (element) =>
      element.checkVisibility({ opacityProperty: true }) &&
      !element.closest('[aria-hidden=true], [role=alert]'),
  );
  return texts
    .filter(
      (element) => isClipped(element) || texts.some((other) => areOverlapping(element, other)),
    )
    .map((element) => element.textContent);
}

/** Resolves when the DOM has been unchanged for 200 ms and all animations have finished. */
export async function waitUntilSettled() {
  await new Promise((resolve) => {
    let timeoutId;
    const observer = new MutationObserver(restartTimeout);
    function restartTimeout() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => resolve(observer.disconnect()), 200);
    }
    observer.observe(document, { childList: true, subtree: true, attributes: true });
    restartTimeout();
  });
  await Promise.allSettled(document.getAnimations().map((animation) => animation.finished));
}
