import { AxeBuilder } from '@axe-core/playwright';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  '[role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link], input, textarea';
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'nested-interactive',
];

/** Describes each missing label, invalid role and text contrast below 4.5. */
export async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      (node) => `${id}: ${node.html.slice(-120)} ${node.any[0]?.message ?? ''}`
    )
  );
}

/** Describes each visible control that is smaller than `MIN_TARGET_SIZE`. */
export async function findSmallTargets(page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map(({ ariaLabel, offsetWidth, offsetHeight }) => ({
        ariaLabel,
        offsetWidth,
        offsetHeight,
      }))
    );
  return controls
    .filter(
      ({ offsetWidth, offsetHeight }) =>
        Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE
    )
    .map(
      ({ ariaLabel, offsetWidth, offsetHeight }) =>
        `${ariaLabel}: ${offsetWidth}x${offsetHeight}`
    );
}
