export const en = {
  title: 'Driver application',
  problems: {},
};

export const tr: typeof en = {
  title: 'Sürücü başvurusu',
  problems: {},
};
