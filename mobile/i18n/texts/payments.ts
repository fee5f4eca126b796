export const en = {
  title: 'Payment methods',
  problems: {},
};

export const tr: typeof en = {
  title: 'Ödeme yöntemleri',
  problems: {},
};
