import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

interface Violation {
  id: string;
  isSerious: boolean;
  elements: string[];
}

export async function findAccessibilityViolations(page: Page): Promise<Violation[]> {
  // Legacy mode runs in `page` itself; the default opens a second page for every analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.map(({ id, impact, nodes }) => ({
    id,
    isSerious: impact === 'serious' || impact === 'critical',
    elements: nodes.map(({ html }) => html),
  }));
}
