export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { badge: 4, control: 10, card: 12 };
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
