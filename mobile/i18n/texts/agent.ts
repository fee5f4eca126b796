export const en = {
  title: 'Call centre',
  problems: {},
};

export const tr: typeof en = {
  title: 'Çağrı merkezi',
  problems: {},
};
