export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 12, button: 16, card: 20, pill: 999 } as const;
export const MIN_TARGET_SIZE = 48;
export const MOTION_DURATION_MS = 180;
