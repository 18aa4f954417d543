export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export type SpacingName = keyof typeof spacing;

export const radii = { small: 8, medium: 14, card: 22, sheet: 32, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Returns the `hitSlop` that extends a control of `size` points to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TOUCH_SIZE - size) / 2);
}
