export const en = {
  kinds: {
    privacy: 'Privacy notice',
    terms: 'Terms of use',
    precontract: 'Pre-contract information',
  },
  version: 'Version {{version}} · {{date}}',
  outline: 'An outline that needs a lawyer',
  seller: 'Seller',
  taxNumber: 'Tax number: {{number}}',
  noSellerDetails: 'Its legal details have not been entered yet.',
  intro:
    'Have a lawyer write each text in both languages. A published version never changes, and old receipts keep theirs.',
  publish: 'Publish version {{version}}',
  published: 'Published',
  unfilled: 'Customers still see outlines',
  fill: 'Fill in',
  problems: {
    legal_text_changed: 'Another manager has just published this text. Publish again to replace theirs.',
  },
};

export const tr: typeof en = {
  kinds: {
    privacy: 'Aydınlatma metni',
    terms: 'Kullanım koşulları',
    precontract: 'Ön bilgilendirme formu',
  },
  version: 'Sürüm {{version}} · {{date}}',
  outline: 'Avukatın tamamlaması gereken taslak',
  seller: 'Satıcı',
  taxNumber: 'Vergi numarası: {{number}}',
  noSellerDetails: 'Yasal bilgileri henüz girilmedi.',
  intro: 'Her metni iki dilde bir avukata hazırlatın. Yayımlanan sürüm değişmez; eski fişler kendi sürümünü gösterir.',
  publish: '{{version}}. sürümü yayımla',
  published: 'Yayımlandı',
  unfilled: 'Müşteriler hâlâ taslakları görüyor',
  fill: 'Doldur',
  problems: {
    legal_text_changed:
      'Başka bir yönetici bu metni az önce yayımladı. Onunkinin yerine geçmesi için yeniden yayımlayın.',
  },
};
