import type { Page } from '@playwright/test';

const TARGETS =
  'a[href], button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
const LEAST_TARGET = 44;

/** One line for each target under 44 points, and for each text or target that runs off the side. */
export const layoutFaults = (page: Page): Promise<string[]> =>
  page.evaluate(
    ({ targets, least }) => {
      const { clientWidth, scrollWidth } = document.documentElement;
      const scrollsSideways = (element: Element | null): boolean =>
        !!element &&
        (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));

      const faults = scrollWidth > clientWidth ? ['the page scrolls sideways'] : [];
      for (const element of document.body.querySelectorAll('*')) {
        const isTarget = element.matches(targets);
        const isText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
        if (!isTarget && !isText) continue;
        if (element.closest('[aria-hidden=true]') || !element.checkVisibility({ visibilityProperty: true }))
          continue;

        const box = element.getBoundingClientRect();
        const [width, height] = [Math.round(box.width), Math.round(box.height)];
        const name = element.ariaLabel ?? element.textContent;
        if (isTarget && Math.min(width, height) < least) faults.push(`“${name}” is ${width} × ${height}`);
        if ((box.left < -1 || box.right > clientWidth + 1) && !scrollsSideways(element.parentElement))
          faults.push(`“${name}” runs off the side`);
      }
      return faults;
    },
    { targets: TARGETS, least: LEAST_TARGET },
  );
