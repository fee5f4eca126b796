export const en = {
  title: 'Your ride',
  problems: {},
};

export const tr: typeof en = {
  title: 'Yolculuğunuz',
  problems: {},
};
