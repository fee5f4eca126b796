export const en = {
  title: 'Support',
  problems: {},
};

export const tr: typeof en = {
  title: 'Destek',
  problems: {},
};
