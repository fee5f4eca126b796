export const en = {
  title: 'Feedback',
  rate: { order: 'Rate this delivery', ride: 'Rate this ride' },
  problems: {
    already_rated: 'You have already given feedback on this one.',
    feedback_closed: 'Feedback is open for seven days after a completed ride or delivery.',
  },
};

export const tr: typeof en = {
  title: 'Değerlendirme',
  rate: { order: 'Teslimatı değerlendir', ride: 'Yolculuğu değerlendir' },
  problems: {
    already_rated: 'Bunu daha önce değerlendirdiniz.',
    feedback_closed: 'Değerlendirme, tamamlanan yolculuk ya da teslimattan sonra yedi gün açık kalır.',
  },
};
