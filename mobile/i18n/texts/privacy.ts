export const en = {
  title: 'Who sees what',
  contact: {
    title: 'Contact details will be removed',
    body: 'Phone numbers, e-mail addresses and ID numbers are taken out before anyone reads this.',
  },
  problems: {},
};

export const tr: typeof en = {
  title: 'Kim neyi görür',
  contact: {
    title: 'İletişim bilgileri silinecek',
    body: 'Telefon numaraları, e-posta adresleri ve kimlik numaraları, kimse okumadan çıkarılır.',
  },
  problems: {},
};
