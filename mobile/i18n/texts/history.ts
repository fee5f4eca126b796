export const en = {
  title: 'History',
  problems: {},
};

export const tr: typeof en = {
  title: 'Geçmiş',
  problems: {},
};
