export const en = {
  title: 'Driver application',
  problems: {
    plate_invalid: 'Type the plate as it is written, like 34 ABC 123.',
    expiry_needed: 'Add the date until which this document is valid.',
    document_expired: 'That date has passed. Only a valid document can be accepted.',
    consent_needed: 'We need your consent before we can take your criminal record.',
    application_incomplete: 'Your application is not complete yet.',
    application_moved_on: 'The application is at another stage now.',
  },
};

export const tr: typeof en = {
  title: 'Sürücü başvurusu',
  problems: {
    plate_invalid: 'Plakayı 34 ABC 123 biçiminde yazın.',
    expiry_needed: 'Belgenin son geçerlilik tarihini ekleyin.',
    document_expired: 'Bu tarih geçmiş. Yalnızca geçerli bir belge kabul edilir.',
    consent_needed: 'Adli sicil kaydınızı alabilmemiz için açık rızanız gerekiyor.',
    application_incomplete: 'Başvurunuz henüz tamamlanmadı.',
    application_moved_on: 'Başvuru artık başka bir aşamada.',
  },
};
