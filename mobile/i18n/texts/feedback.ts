export const en = {
  title: 'Feedback',
  problems: {},
};

export const tr: typeof en = {
  title: 'Değerlendirme',
  problems: {},
};
