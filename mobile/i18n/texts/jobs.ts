export const en = {
  checking: {
    order: 'Checking whether your order went through',
    ride: 'Checking whether your request went through',
    body: 'The answer didn’t reach us. We keep asking, so don’t send it again.',
  },
  failed: {
    order: 'Your order wasn’t placed',
    ride: 'Your ride wasn’t requested',
    body: 'Nothing was charged. You can try again.',
  },
  tooLateToCancel: 'It’s too late to cancel',
  problems: {},
};

export const tr: typeof en = {
  checking: {
    order: 'Siparişiniz ulaştı mı, kontrol ediyoruz',
    ride: 'Çağrınız ulaştı mı, kontrol ediyoruz',
    body: 'Yanıt gelmedi. Sormaya devam ediyoruz, yeniden göndermeyin.',
  },
  failed: {
    order: 'Siparişiniz verilemedi',
    ride: 'Motosiklet çağrılamadı',
    body: 'Ücret alınmadı. Yeniden deneyebilirsiniz.',
  },
  tooLateToCancel: 'İptal için artık çok geç',
  problems: {},
};
