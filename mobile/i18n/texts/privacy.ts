export const en = {
  title: 'Who sees what',
  problems: {},
};

export const tr: typeof en = {
  title: 'Kim neyi görür',
  problems: {},
};
