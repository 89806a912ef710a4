import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Retries, because text that is still fading in has too little contrast. */
export async function expectAccessible(page: Page): Promise<void> {
  const listViolations = async () => {
    // The default mode opens a second page per run, which only cross-origin frames need.
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    const { violations } = await axe.withTags(WCAG_22_AA_TAGS).analyze();
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  };
  await expect.poll(listViolations, { timeout: 45_000, intervals: [500, 5_000] }).toEqual([]);
}
