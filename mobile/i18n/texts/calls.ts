export const en = {
  title: 'Call',
  problems: {},
};

export const tr: typeof en = {
  title: 'Ara',
  problems: {},
};
