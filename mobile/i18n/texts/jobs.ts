export const en = {
  expectedAround: 'With the wait, probably around {{time}}',
  stopBefore: 'There is a stop before yours',
  mapResting: 'The map will catch up shortly',
  whyMapRests: 'The map pauses near other customers’ doors. Yours is kept from them too.',
  noCourier: {
    title: 'No courier is nearby right now',
    customer: 'You can still order, but it may be late. If none is found, it is cancelled and you pay nothing.',
    kitchen: 'Food that you cook now may have to wait for one.',
  },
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
  expectedAround: 'Bekleme dahil tahmini varış: {{time}}',
  stopBefore: 'Sizden önce bir durak var',
  mapResting: 'Harita birazdan güncellenecek',
  whyMapRests: 'Harita, başka müşterilerin kapısı yakınında durur. Sizin kapınız da onlara gösterilmez.',
  noCourier: {
    title: 'Şu an yakında kurye yok',
    customer: 'Yine de sipariş verebilirsiniz ama gecikebilir. Kurye bulunamazsa iptal edilir ve ücret alınmaz.',
    kitchen: 'Şimdi hazırlayacağınız yemek kurye beklemek zorunda kalabilir.',
  },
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
