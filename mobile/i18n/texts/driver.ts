export const en = {
  title: 'Driver home',
  problems: {},
};

export const tr: typeof en = {
  title: 'Sürücü ekranı',
  problems: {},
};
