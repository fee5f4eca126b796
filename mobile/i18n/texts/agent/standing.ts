export const en = {
  reason: 'Reason',
  agentsRead: 'Only agents read this.',
  suspended: 'This customer is suspended',
  lift: 'Lift',
  unpaid: 'A job was reported as unpaid.',
  bar_cash: {
    label: 'Bar cash',
    title: 'Bar cash on this account?',
    effect: 'They can pay only by card until an agent allows cash again.',
  },
  suspend: {
    label: 'Suspend customer',
    title: 'Suspend this customer?',
    effect:
      'They can’t order or ask for a ride until an agent lifts it. Jobs under way go on, and they can still write to Support.',
  },
};

export const tr: typeof en = {
  reason: 'Gerekçe',
  agentsRead: 'Bunu yalnızca temsilciler görür.',
  suspended: 'Bu müşteri askıya alındı',
  lift: 'Kaldır',
  unpaid: 'Bir işin ödenmediği bildirildi.',
  bar_cash: {
    label: 'Nakdi kapat',
    title: 'Bu hesapta nakit ödeme kapatılsın mı?',
    effect: 'Bir temsilci nakit ödemeyi açana kadar yalnızca kartla ödeyebilir.',
  },
  suspend: {
    label: 'Müşteriyi askıya al',
    title: 'Bu müşteri askıya alınsın mı?',
    effect:
      'Bir temsilci askıyı kaldırana kadar sipariş veremez, yolculuk isteyemez. Süren işler devam eder; Destek’e yazabilir.',
  },
};
