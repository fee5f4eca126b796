export const en = {
  title: 'Orders board',
  problems: {},
};

export const tr: typeof en = {
  title: 'Sipariş panosu',
  problems: {},
};
