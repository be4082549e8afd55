export const TABS_TEXT = {
  labels: { Home: 'Home', Calendar: 'Calendar', Share: 'Share', Life: 'Life' },
  larkButton: 'Ask Lark',
} as const;
