export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { badge: 8, control: 12, card: 16, sheet: 24, full: 999 };

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24 };

export const shadows = {
  card: '0 1px 3px rgba(17, 24, 39, 0.06)',
  floating: '0 4px 16px rgba(17, 24, 39, 0.18)',
  primary: '0 6px 14px rgba(37, 99, 235, 0.25)',
};

export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 52;
