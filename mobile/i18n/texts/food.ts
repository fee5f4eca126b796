export const en = {
  title: 'Food',
  problems: {},
};

export const tr: typeof en = {
  title: 'Yemek',
  problems: {},
};
