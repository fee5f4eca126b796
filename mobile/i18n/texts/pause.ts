export const en = {
  title: 'New orders and rides are paused',
  problems: {
    service_paused: 'We aren’t taking orders or rides right now. Nothing was charged.',
    account_suspended: 'Your account is suspended, so you can’t order or ride. Write to us in Support.',
  },
};

export const tr: typeof en = {
  title: 'Yeni sipariş ve yolculuklara ara verildi',
  problems: {
    service_paused: 'Şu anda sipariş ve yolculuk alamıyoruz. Sizden ücret alınmadı.',
    account_suspended:
      'Hesabınız askıya alındığı için sipariş veremez, yolculuk isteyemezsiniz. Destek’ten bize yazın.',
  },
};
